import { clockTimeIn } from '@dagsro/contract';

/** Formats two instants as clock times in `timeZone`, for example "07:00–15:00". */
export function formatTimeRange(
  { startsAt, endsAt }: { startsAt: string; endsAt: string },
  timeZone: string,
): string {
  return `${clockTimeIn(startsAt, timeZone)}–${clockTimeIn(endsAt, timeZone)}`;
}
