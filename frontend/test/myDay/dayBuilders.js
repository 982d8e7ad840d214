import { buildDayEntries } from '../../src/screens/myDay/model/dayEntries';

export const TODAY = '2027-02-10';
export const YESTERDAY = '2027-02-09';
export const TOMORROW = '2027-02-11';
export const TIME_ZONE = 'Europe/Copenhagen';

export const toEpoch = (time, date = TODAY) => Date.parse(`${date}T${time}+01:00`);
export const toInstant = (time, date) => (time ? new Date(toEpoch(time, date)).toISOString() : null);

export function buildItem(title, startTime, endTime, fields) {
  return {
    type: endTime ? 'appointment' : 'meal',
    id: title,
    title,
    ownerUserId: 'jonas',
    startsAt: toInstant(startTime),
    endsAt: toInstant(endTime),
    cancelled: false,
    ...fields,
  };
}

export function buildTask(title, dueTime, fields) {
  return {
    id: title,
    title,
    date: TODAY,
    dueAt: toInstant(dueTime),
    status: 'open',
    seriesId: null,
    ...fields,
  };
}

export function buildDay(fields) {
  return {
    date: TODAY,
    userId: 'jonas',
    serviceIds: [],
    awayServiceIds: [],
    timeline: [],
    busy: [],
    tasks: [],
    people: [],
    ...fields,
  };
}

export const buildEntries = (fields) => buildDayEntries(buildDay(fields), () => TIME_ZONE);
