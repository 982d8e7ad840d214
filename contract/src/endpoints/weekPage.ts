// The schemas of a list that covers seven days: the meal plan and the duty roster.
import { z } from 'zod';
import { date, id, pageOf, paging } from '../fields';
import { LIMITS } from '../limits';

export const WEEK_PAGE_DAYS = 7;

/** `from` defaults to today in the service's time zone. */
export const weekPageInput = z.object({
  serviceId: id,
  from: date.optional(),
  ...paging,
  limit: paging.limit.default(LIMITS.pageSize),
});

/** `from` and `to` are the inclusive date range, so a client knows which dates a cached reply covers. */
export const buildWeekPageSchema = <Item extends z.ZodType>(item: Item) =>
  pageOf(item).extend({ from: z.string(), to: z.string() });
