import type { SkipReason, TaskStatus, TaskStep } from '@dagsro/contract';
import type { CreationOptional } from 'sequelize';
import { BOOLEAN, DATEONLY, INSTANT, INTEGER, JSONB, primaryId, Table, TEXT, TEXTS, UUID } from './Table';

export class Task extends Table<Task> {
  declare id: CreationOptional<string>;
  declare serviceId: string;
  declare title: string;
  declare picture: string;
  declare date: string;
  declare seriesId: string | null;
  declare plannedDate: string | null;
  declare ownFields: CreationOptional<string[]>;
  declare away: CreationOptional<boolean>;
  declare hidden: CreationOptional<boolean>;
  declare version: CreationOptional<number>;
  declare deletedAt: Date | null;
  declare departmentId: string | null;
  declare assigneeUserId: string | null;
  declare citizenId: string | null;
  declare dueTime: string | null;
  declare dueAt: Date | null;
  declare missedAt: Date | null;
  declare instructions: string | null;
  declare important: boolean;
  declare steps: TaskStep[];
  declare stepCount: CreationOptional<number>;
  declare stepsDone: CreationOptional<number>;
  declare status: CreationOptional<TaskStatus>;
  declare skipReason: SkipReason | null;
  declare cancelReason: string | null;
  declare doneAt: Date | null;
  declare doneBy: string | null;
  declare doneByName: string | null;
  declare listedUntil: Date | null;
  declare carriedUntil: Date | null;

  static override table = 'tasks';
  static override columns = {
    id: primaryId(),
    serviceId: UUID,
    title: TEXT,
    picture: TEXT,
    date: DATEONLY,
    seriesId: UUID,
    plannedDate: DATEONLY,
    ownFields: TEXTS,
    away: BOOLEAN,
    hidden: BOOLEAN,
    version: INTEGER,
    deletedAt: INSTANT,
    departmentId: UUID,
    assigneeUserId: UUID,
    citizenId: UUID,
    dueTime: TEXT,
    dueAt: INSTANT,
    missedAt: INSTANT,
    instructions: TEXT,
    important: BOOLEAN,
    steps: JSONB,
    stepCount: INTEGER,
    stepsDone: INTEGER,
    status: TEXT,
    skipReason: TEXT,
    cancelReason: TEXT,
    doneAt: INSTANT,
    doneBy: UUID,
    doneByName: TEXT,
    listedUntil: INSTANT,
    carriedUntil: INSTANT,
  };
}
