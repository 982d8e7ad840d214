import type { Handover, HandoverNote, PlanChange, TaskEvent, TaskRow } from '@dagsro/contract';
import { createTaskEntryMapper, getShortNames, type Clock, type TaskEntry } from '../overview/model/entries';

export type HandoverItem =
  | { kind: 'note'; id: string; note: HandoverNote; authorPhotoPath: string | null }
  | { kind: 'task'; id: string; task: TaskEntry; event?: TaskEvent }
  | { kind: 'planChange'; id: string; change: PlanChange; citizenName?: string };

interface HandoverSection {
  key: 'notes' | 'overdue' | 'missed' | 'skipped' | 'changed' | 'open';
  data: HandoverItem[];
}

/** The non-empty sections of `handover`, most urgent first. */
export function buildHandoverSections(handover: Handover, clock: Clock): HandoverSection[] {
  const toTaskEntry = createTaskEntryMapper(handover.people, clock);
  const shortNames = getShortNames(handover.people);
  const toTaskItem = (task: TaskRow, event?: TaskEvent): HandoverItem => ({
    kind: 'task',
    id: task.id,
    task: toTaskEntry(task),
    event,
  });
  const toNoteItem = (note: HandoverNote): HandoverItem => ({
    kind: 'note',
    id: note.id,
    note,
    authorPhotoPath: handover.people.find(({ id }) => id === note.authorId)?.photoPath ?? null,
  });
  const toChangeItem = (change: PlanChange): HandoverItem => ({
    kind: 'planChange',
    id: change.id,
    change,
    citizenName: shortNames.get(change.citizenId),
  });

  const sections: HandoverSection[] = [
    { key: 'notes', data: handover.notes.map(toNoteItem) },
    { key: 'overdue', data: handover.overdue.map((task) => toTaskItem(task)) },
    { key: 'missed', data: handover.missed.map((task) => toTaskItem(task)) },
    { key: 'skipped', data: handover.skipped.map(({ task, event }) => toTaskItem(task, event)) },
    {
      key: 'changed',
      data: [
        ...handover.planChanges.map(toChangeItem),
        ...handover.changed.map(({ task, event }) => toTaskItem(task, event)),
      ],
    },
    { key: 'open', data: handover.open.map((task) => toTaskItem(task)) },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
