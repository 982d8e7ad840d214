import type { TaskEventDetail, TaskEventKind } from '@dagsro/contract';
import type { CreationOptional } from 'sequelize';
import { JSONB, sequence, stamp, Table, TEXT, UUID } from './Table';

export class TaskEvent extends Table<TaskEvent> {
  declare sequence: CreationOptional<number>;
  declare serviceId: string;
  declare taskId: string;
  declare kind: TaskEventKind;
  declare detail: TaskEventDetail;
  declare actorId: string | null;
  declare actorName: string | null;
  declare createdAt: CreationOptional<Date>;

  static override table = 'task_events';
  static override columns = {
    sequence: { ...sequence(), primaryKey: true },
    serviceId: UUID,
    taskId: UUID,
    kind: TEXT,
    detail: JSONB,
    actorId: UUID,
    actorName: TEXT,
    createdAt: stamp(),
  };
}
