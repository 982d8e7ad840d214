import { z } from 'zod';
import { LIMITS } from './limits';
import { problem } from './problems';
import { daysBetween, tidyClockTime } from './time';

export const id = z.guid().toLowerCase();
export const ids = (most: number = LIMITS.pageSize) =>
  z
    .array(id)
    .max(most)
    .overwrite((list) => [...new Set(list)]);

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
const storable = z.string().refine((value) => !UNSTORABLE.test(value), problem('badCharacters'));

/** Trimmed text whose limit counts characters, so an emoji is one and not two. */
export const text = (maxLength: number) =>
  storable
    .trim()
    .normalize()
    .refine((value) => Array.from(value).length <= maxLength, problem('tooLong', maxLength))
    .meta({ maxLength });

export const title = text(LIMITS.titleLength).min(1);
export const note = text(LIMITS.noteLength);

/** A field that may be left out, blank or null, all of which become null. */
export const orNull = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .preprocess(
      (value: z.input<Schema> | null) => (typeof value === 'string' && value.trim() === '' ? null : value),
      schema.nullable(),
    )
    .default(null);

/** A whole number, also as the digits that a text field or a query string holds. */
export const wholeNumber = (min: number, max: number) =>
  z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    z.int().min(min).max(max),
  );

export const version = wholeNumber(0, 2 ** 31 - 1);
export const sequence = wholeNumber(0, Number.MAX_SAFE_INTEGER);

export const date = z
  .string()
  .trim()
  .check(z.iso.date({ abort: true }))
  .refine((value) => value.startsWith('2'), { error: problem('noSuchDate'), abort: true });

const minuteOfDay = z.iso.time({ precision: -1 });
export const clockTime = z.string().overwrite(tidyClockTime).check(minuteOfDay);
/** As an end, 24:00 can only mean the coming midnight. */
export const endClockTime = z
  .string()
  .overwrite((value) => tidyClockTime(value).replace('24:00', '00:00'))
  .check(minuteOfDay);

/** An instant in a reply. Controllers hand in a Date, and phones get UTC ISO text. */
export const instant = z.preprocess(
  (value: Date | string) => (value instanceof Date ? value.toISOString() : value),
  z.string().meta({ format: 'date-time' }),
);

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email({ pattern: /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u }));

export const password = z.string().normalize().min(1).max(LIMITS.passwordMaxLength);
export const newPassword = password.min(LIMITS.passwordMinLength);

export const FILE_KINDS = ['image', 'video', 'document'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

/** What `POST /media` returns: the kind, a slash and the file's id. */
export const filePath = (kinds: readonly FileKind[] = FILE_KINDS) =>
  z.string().regex(new RegExp(`^(${kinds.join('|')})/[0-9a-f-]{36}$`));
export const imagePath = filePath(['image']);

/** The check for an input with the dates `from` and `to`, both included. */
export const validRange = z.superRefine<{ from: string; to: string }>(({ from, to }, context) => {
  const days = daysBetween(from, to) + 1;
  if (days >= 1 && days <= LIMITS.rangeDays) return;
  const message = days < 1 ? problem('beforeStart') : problem('rangeTooLong', LIMITS.rangeDays);
  context.addIssue({ code: 'custom', path: ['to'], message });
});

export const nothing = z.object({});
export const byId = z.object({ id });

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });

/** Spread into a paged list's input. `cursor` is the `next` of the page before. */
export const paging = { cursor: sequence.optional(), limit: wholeNumber(1, LIMITS.pageSize).default(50) };
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  listOf(item).extend({ next: z.number().nullable() });
