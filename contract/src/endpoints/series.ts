import { z } from 'zod';
import { date, orNull, wholeNumber } from '../fields';
import { problem } from '../problems';
import { WEEKDAYS } from '../time';

export const FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;

export const repeat = z
  .object({
    freq: z.enum(FREQUENCIES),
    interval: wholeNumber(1, 365).default(1),
    /** For a weekly rule. Left out, it is the weekday of the first date. */
    weekdays: z
      .array(z.string().trim().toUpperCase().pipe(z.enum(WEEKDAYS)))
      .max(7)
      .nullable()
      .default(null),
    /** The last date, included. */
    until: orNull(date),
  })
  .refine((rule) => rule.freq !== 'weekly' || rule.weekdays?.length !== 0, {
    path: ['weekdays'],
    error: problem('tooFew', 1),
  });
export type Repeat = z.infer<typeof repeat>;

/** The check for an input with a `date` and a `repeat`. */
export const endsAfterStart = z.refine<{ date: string; repeat?: Repeat | null }>(
  (input) => !input.repeat?.until || input.repeat.until >= input.date,
  { path: ['repeat', 'until'], error: problem('beforeStart') },
);

/** Whether an edit or a deletion reaches one occurrence, or that one and those after it. */
export const scope = z.enum(['this', 'following']).default('this');
export type Scope = z.infer<typeof scope>;
