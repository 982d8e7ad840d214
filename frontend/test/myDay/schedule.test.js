import { MINUTE_MS } from '@dagsro/contract';
import fc from 'fast-check';
import { buildDayRows } from '../../src/screens/myDay/model/dayRows';
import { buildSchedule, findNowAndNext, listPendingTasks } from '../../src/screens/myDay/model/schedule';
import { buildEntries, buildItem, buildTask, TODAY, toEpoch, toInstant, YESTERDAY } from './dayBuilders';

const getNowAndNext = (day, time) => findNowAndNext(buildSchedule(buildEntries(day)), toEpoch(time));

function getTitles(day, time) {
  const { current, next } = getNowAndNext(day, time);
  return [current?.entry.title, next?.entry.title];
}

describe('findNowAndNext', () => {
  test('an appointment is current from its start until just before its end', () => {
    const day = { timeline: [buildItem('Shower', '08:00', '08:20')] };
    const titles = ['07:59', '08:00', '08:19', '08:20'].map((time) => getTitles(day, time)[0]);
    expect(titles).toEqual([undefined, 'Shower', 'Shower', undefined]);
  });

  test('a meal lasts 30 minutes', () => {
    const { current } = getNowAndNext({ timeline: [buildItem('Lunch', '12:00')] }, '12:00');
    expect(current.end).toBe(toEpoch('12:30'));
  });

  test('a timed task ends early when the next item starts', () => {
    const day = { timeline: [buildItem('Bus', '08:10', '08:40')], tasks: [buildTask('Pack', '08:00')] };
    expect(getNowAndNext(day, '08:00').current.end).toBe(toEpoch('08:10'));
  });

  test.each([
    ['a cancelled appointment', { timeline: [buildItem('Swim', '08:00', '09:00', { cancelled: true })] }],
    ['a meal while away', { timeline: [buildItem('Breakfast', '08:00', null, { away: true })] }],
    ['a done task', { tasks: [buildTask('Pack', '08:00', { status: 'done' })] }],
    ['a task without a time', { tasks: [buildTask('Pack', null)] }],
  ])('%s is ignored', (_name, day) => {
    expect(getTitles(day, '08:05')).toEqual([undefined, undefined]);
  });

  test('an appointment while away is still current', () => {
    expect(getTitles({ timeline: [buildItem('Train', '08:00', '09:00', { away: true })] }, '08:05')[0]).toBe(
      'Train',
    );
  });

  test('a busy block is not reported as free time', () => {
    const day = { busy: [{ startsAt: toInstant('08:00'), endsAt: toInstant('09:00') }] };
    expect(getTitles(day, '08:05')[0]).toBe('Busy');
  });

  test('an interrupted item is next while the interruption lasts', () => {
    const timeline = [
      buildItem('Work', '09:00', '15:00'),
      buildItem('Lunch', '12:00'),
      buildItem('Bus', '15:00', '15:30'),
    ];
    expect(getTitles({ timeline }, '12:10')).toEqual(['Lunch', 'Work']);
  });

  test('of two items with the same start, both are shown', () => {
    const day = { timeline: [buildItem('Shower', '08:00', '08:30')], tasks: [buildTask('Shave', '08:00')] };
    expect(getTitles(day, '08:00')).toEqual(['Shower', 'Shave']);
  });

  test('free time counts down from the previous end to the next start', () => {
    const timeline = [buildItem('Shower', '08:00', '08:20'), buildItem('Bus', '09:00', '09:30')];
    expect(getNowAndNext({ timeline }, '08:30').countdown).toEqual({
      start: toEpoch('08:20'),
      end: toEpoch('09:00'),
    });
  });

  test('the countdown of any day ends in the future and has a positive duration', () => {
    const minute = fc.integer({ min: 0, max: 240 });
    const toTime = (minutes) => toEpoch('08:00') + minutes * MINUTE_MS;
    const entry = fc.tuple(minute, fc.option(minute)).map(([start, duration]) => ({
      start: toTime(start),
      end: duration ? toTime(start + duration) : null,
    }));
    const property = fc.property(fc.array(entry, { minLength: 1 }), minute, (entries, minutes) => {
      const { countdown } = findNowAndNext(buildSchedule(entries), toTime(minutes));
      fc.pre(countdown !== undefined);
      expect(countdown.end).toBeGreaterThan(Math.max(countdown.start, toTime(minutes)));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('listPendingTasks', () => {
  const getPendingTitles = (tasks) =>
    listPendingTasks(buildEntries({ tasks }), TODAY, toEpoch('12:00')).map(({ title }) => title);

  test('lists the most recently due task first and untimed tasks last', () => {
    const tasks = [buildTask('Any', null), buildTask('Early', '07:00'), buildTask('Recent', '11:00')];
    expect(getPendingTitles(tasks)).toEqual(['Recent', 'Early', 'Any']);
  });

  test('omits a task that is not yet due', () => {
    expect(getPendingTitles([buildTask('Evening', '21:00')])).toEqual([]);
  });

  test('carries over a one-off task but not an occurrence of a series', () => {
    const tasks = [
      buildTask('One-off', null, { date: YESTERDAY }),
      buildTask('Routine', null, { date: YESTERDAY, seriesId: 'series' }),
    ];
    expect(getPendingTitles(tasks)).toEqual(['One-off']);
  });
});

describe('buildDayRows', () => {
  const timeline = [buildItem('Shower', '08:00', '08:20'), buildItem('Bus', '09:00', '09:30')];
  const getRowTypes = (time) =>
    buildDayRows(buildEntries({ timeline }), toEpoch(time), true).map((row) => row.phase ?? row.kind);

  test('puts the marker between the past and the upcoming item', () => {
    expect(getRowTypes('08:30')).toEqual(['timelineHeading', 'past', 'nowMarker', 'upcoming']);
  });

  test('has no marker while an item is current', () => {
    expect(getRowTypes('09:00')).toEqual(['timelineHeading', 'past', 'current']);
  });

  test('counts neither cancelled nor skipped tasks', () => {
    const tasks = ['open', 'done', 'cancelled', 'skipped'].map((status) =>
      buildTask(status, null, { status }),
    );
    expect(buildDayRows(buildEntries({ tasks }), toEpoch('08:00'), true)[0]).toMatchObject({
      done: 1,
      total: 2,
    });
  });
});
