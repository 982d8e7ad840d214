import { addDays, type MyDay } from '@dagsro/contract';
import { useTimeZoneLookup } from '../../../hooks/useServices';
import { buildDayEntries } from '../model/dayEntries';
import { buildSchedule, findNowAndNext, type NowAndNext } from '../model/schedule';
import { useDayQuery } from './useDayQuery';

/** After the last slot of `day`, `next` is the following day's first. `nextDate` is the date that lists it. */
export function useNowAndNext(day: MyDay, now: number): NowAndNext & { nextDate: string } {
  const getTimeZone = useTimeZoneLookup();
  const getSchedule = (source: MyDay) => buildSchedule(buildDayEntries(source, getTimeZone));
  const nowAndNext = findNowAndNext(getSchedule(day), now);
  const tomorrow = useDayQuery(day.userId, addDays(day.date, 1), { enabled: !nowAndNext.next }).data;
  if (nowAndNext.next || !tomorrow) return { ...nowAndNext, nextDate: day.date };
  return {
    ...nowAndNext,
    next: getSchedule(tomorrow).find(({ start }) => start > now),
    nextDate: tomorrow.date,
  };
}
