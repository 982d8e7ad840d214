import type { TaskFields, TaskStep } from '@dagsro/contract';
import type { Place } from '../../caller';
import { Task } from '../../models';
import { instantAt, todayIn } from '../localTime';
import { recordAssignee, recordEvent } from '../tasks/history';
import { missedAt, resetMissedTimes } from '../tasks/missed';
import type { PlanKind } from './kind';

function columns({ serviceId, timeZone }: Place, fields: TaskFields, stepsSoFar: TaskStep[] = []) {
  return {
    serviceId,
    ...fields,
    dueAt: fields.dueTime ? instantAt(fields.date, fields.dueTime, timeZone) : null,
    steps: fields.steps.map((step) => ({
      ...step,
      done: stepsSoFar.some(({ id, done }) => done && id === step.id),
    })),
  };
}

export const taskKind: PlanKind<TaskFields, Task> = {
  itemType: 'task',
  clockFields: ['dueTime'],

  find: (search) => Task.findAll(search),

  fieldsOf(row) {
    const {
      title,
      date,
      dueTime,
      picture,
      departmentId,
      assigneeUserId,
      citizenId,
      instructions,
      important,
    } = row;
    const steps = row.steps.map(({ done, ...step }) => step);
    return {
      title,
      date,
      dueTime,
      picture,
      departmentId,
      assigneeUserId,
      citizenId,
      instructions,
      important,
      steps,
    };
  },

  insert(place, occurrences) {
    return Task.bulkCreate(
      occurrences.map(({ fields, nextDate, ...placement }) => {
        const task = { ...placement, ...columns(place, fields) };
        return { ...task, missedAt: missedAt(task.dueAt, nextDate, place.timeZone) };
      }),
    );
  },

  async rewrite(place, row, fields, changed) {
    // A moved occurrence gets a new chance, which afterSeriesChange puts a time to.
    if (changed.includes('date') || changed.includes('dueTime')) row.missedAt = null;
    await row.set(columns(place, fields, row.steps)).save();
    const edited = changed.filter((name) => name !== 'assigneeUserId');
    if (edited.length > 0) await recordEvent(row, 'edited', { fields: edited });
    if (edited.length < changed.length) await recordAssignee(row);
  },

  async discard(row) {
    await row.save();
    await recordEvent(row, 'deleted');
  },

  isSettled: ({ timeZone }, row) => row.status !== 'open' || row.date < todayIn(timeZone),
  // That someone has taken an occurrence is no reason to keep it.
  isException: (row) => row.ownFields.some((name) => name !== 'assigneeUserId'),
  peopleOf: (row) => [row.assigneeUserId],

  stateOf({ title, picture, date, dueAt, status, cancelReason }) {
    const when = { date, startsAt: dueAt?.toISOString() ?? null, endsAt: null };
    return {
      title,
      picture,
      ...when,
      place: null,
      companion: null,
      cancelled: status === 'cancelled',
      cancelReason,
    };
  },

  afterSeriesChange: resetMissedTimes,
};
