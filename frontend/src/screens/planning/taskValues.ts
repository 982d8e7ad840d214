import {
  fieldProblems,
  isOwnTask,
  nameProblem,
  type Endpoint,
  type TaskDetail,
  type TaskFields,
} from '@dagsro/contract';
import { ApiError } from '../../services/api/ApiError';
import type { PlanValues } from './planValues';
import { toRepeatInput, toRepeatValues } from './repeatValues';

type TaskKind = 'own' | 'aboutCitizen' | 'house';
export type StepValues = TaskFields['steps'][number];

export interface TaskValues extends PlanValues {
  /** Decides which of `citizenId`, `alsoFor` and `assigneeUserId` are sent. */
  kind: TaskKind;
  citizenId: string | null;
  /** Always a staff member. `toTaskInput` assigns an own task to its citizen. */
  assigneeUserId: string | null;
  departmentId: string | null;
  dueTime: string;
  instructions: string;
  important: boolean;
  steps: StepValues[];
}

/** A saved task, or the known fields of a new one, which has no `version`. */
export type TaskDraft = Partial<TaskDetail> & Pick<TaskDetail, 'id' | 'serviceId' | 'date'>;

function getTaskKind({ citizenId = null, assigneeUserId = null }: TaskDraft): TaskKind {
  if (citizenId === null) return 'house';
  return isOwnTask({ citizenId, assigneeUserId }) ? 'own' : 'aboutCitizen';
}

/** The server refuses to change a saved own task into a staff task, or the reverse. */
export function listAllowedKinds(task: TaskDraft): TaskKind[] {
  if (task.version === undefined) return ['own', 'aboutCitizen', 'house'];
  return getTaskKind(task) === 'own' ? ['own'] : ['aboutCitizen', 'house'];
}

export function toTaskValues(task: TaskDraft): TaskValues {
  const kind = getTaskKind(task);
  return {
    id: task.id,
    version: task.version ?? 0,
    title: task.title ?? '',
    picture: task.picture ?? 'task',
    kind,
    citizenId: task.citizenId ?? null,
    alsoFor: [],
    assigneeUserId: kind === 'own' ? null : (task.assigneeUserId ?? null),
    departmentId: task.departmentId ?? null,
    date: task.date,
    dueTime: task.dueTime ?? '',
    repeat: toRepeatValues(task),
    instructions: task.instructions ?? '',
    important: task.important ?? false,
    steps: (task.steps ?? []).map(({ id, title, picture }) => ({ id, title, picture })),
  };
}

export function toTaskInput(values: TaskValues) {
  const input = { ...values, repeat: toRepeatInput(values) };
  if (values.kind === 'own') return { ...input, assigneeUserId: values.citizenId };
  if (values.kind === 'house') return { ...input, citizenId: null, alsoFor: [] };
  return input;
}

/** Like `validateInput`, and also requires `citizenId`, without which the server would store a house task. */
export function validateTaskInput(endpoint: Endpoint, input: ReturnType<typeof toTaskInput>): void {
  const { error } = endpoint.input.safeParse(input, { error: nameProblem });
  const problems = error ? fieldProblems(error) : {};
  if (input.kind !== 'house' && input.citizenId === null) problems.citizenId = 'required';
  if (Object.keys(problems).length > 0) throw new ApiError('INVALID', problems);
}
