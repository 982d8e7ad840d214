import { addDays, clockTimeIn, type ItemState, type PlanChange } from '@dagsro/contract';
import { i18n } from '../../../i18n';
import { dateText, type DateStyle } from '../../../utils/dateText';
import { formatCompanion } from './entryText';

interface ChangeContext {
  today: string;
  timeZone: string;
  dateStyle: DateStyle;
}

/** One line of a change. `before` is present when the value was replaced. */
export interface ChangeDetail {
  before?: string;
  after: string;
}

export const affectsDate = ({ before, after }: PlanChange, date: string) =>
  before?.date === date || after?.date === date;

/** True for a single item's change whose dates have passed. Only a persisted day still contains one. */
export function isExpired({ count, before, after }: PlanChange, today: string): boolean {
  return count === 1 && [before, after].every((state) => state === null || state.date < today);
}

export function getChangeTitle({ kind, before, after }: PlanChange): string {
  return i18n.t(`dayChanges.${kind}`, { title: (after ?? before)?.title });
}

function formatDate(date: string, { today, dateStyle }: ChangeContext): string {
  if (date === today) return i18n.t('common.today');
  if (date === addDays(today, 1)) return i18n.t('dayChanges.tomorrow');
  return dateText(date, dateStyle, i18n.language);
}

function formatWhen(
  state: ItemState,
  context: ChangeContext,
  includeDate: boolean,
  includeEnd = false,
): string {
  const instants = includeEnd ? [state.startsAt, state.endsAt] : [state.startsAt];
  const time = instants
    .flatMap((instant) => (instant ? clockTimeIn(instant, context.timeZone) : []))
    .join('–');
  if (!includeDate) return time || i18n.t('myDay.anyTime');
  return `${formatDate(state.date, context)} ${time}`.trim();
}

/** The previous and the new time, or undefined if the item has not moved. */
export function getMoveDetail(
  { before, after }: PlanChange,
  context: ChangeContext,
): ChangeDetail | undefined {
  if (!before || !after) return undefined;
  const dateChanged = before.date !== after.date;
  const startChanged = before.startsAt !== after.startsAt;
  if (!dateChanged && !startChanged && before.endsAt === after.endsAt) return undefined;
  return {
    before: formatWhen(before, context, dateChanged, !startChanged),
    after: formatWhen(after, context, dateChanged, !startChanged),
  };
}

function listTimeDetails(change: PlanChange, state: ItemState, context: ChangeContext): ChangeDetail[] {
  const move = getMoveDetail(change, context);
  if (!move) return [{ after: formatWhen(state, context, true) }];
  const needsDate = change.before?.date === state.date && state.date !== context.today;
  return needsDate ? [{ after: formatDate(state.date, context) }, move] : [move];
}

const FIELD_FORMATTERS: ((state: ItemState) => string)[] = [
  ({ title }) => title,
  ({ companion }) => (companion ? formatCompanion(companion) : i18n.t('dayChanges.noCompanion')),
  ({ place }) => place ?? i18n.t('dayChanges.noPlace'),
];

function listFieldDetails({ before, after }: PlanChange): ChangeDetail[] {
  if (!before || !after) return [];
  return FIELD_FORMATTERS.map((format) => ({ before: format(before), after: format(after) })).filter(
    (detail) => detail.before !== detail.after,
  );
}

/** Lists every difference, since `change.kind` names only the most significant one. */
export function listChangeDetails(change: PlanChange, context: ChangeContext): ChangeDetail[] {
  const state = change.after ?? change.before;
  if (!state) return [];
  const details = [...listTimeDetails(change, state, context), ...listFieldDetails(change)];
  if (state.cancelled && state.cancelReason) details.push({ after: state.cancelReason });
  if (change.reach !== 'item' && change.count > 1)
    details.push({ after: i18n.t(`dayChanges.${change.reach}`, { count: change.count - 1 }) });
  return details;
}
