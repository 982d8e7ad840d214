import type { ItemState, Person } from '@dagsro/contract';
import type { FindOptions, Model } from 'sequelize';
import type { Place } from '../../caller';

/** What a form sets on an item. A series keeps the same as its template. */
export interface PlanFields {
  title: string;
  date: string;
}

interface PlannedColumns {
  id: string;
  serviceId: string;
  date: string;
  seriesId: string | null;
  plannedDate: string | null;
  ownFields: string[];
  hidden: boolean;
  version: number;
  deletedAt: Date | null;
}

export type PlannedRow = Model & PlannedColumns;
export type PlannedSearch = FindOptions<Omit<PlannedColumns, 'ownFields'>>;

export interface Occurrence<Fields> {
  id?: string;
  fields: Fields;
  seriesId?: string;
  plannedDate?: string;
  /** The date of the occurrence after it. */
  nextDate?: string | null;
}

/** What sets appointments and tasks apart. Repeating, editing, deleting and telling are the same for both. */
export interface PlanKind<Fields extends PlanFields = PlanFields, Row extends PlannedRow = PlannedRow> {
  itemType: 'appointment' | 'task';
  /** The clock times, which only make sense together. */
  clockFields: string[];
  find(search: PlannedSearch): Promise<Row[]>;
  fieldsOf(row: Row): Promise<Fields> | Fields;
  insert(place: Place, occurrences: Occurrence<Fields>[]): Promise<Row[]>;
  /** Saves the row with these fields, of which `changed` are new. */
  rewrite(place: Place, row: Row, fields: Fields, changed: string[]): Promise<void>;
  /** Saves a row that has been marked as deleted. */
  discard(row: Row): Promise<void>;
  /** Past or closed, so that no change to its series reaches it. */
  isSettled(place: Place, row: Row): boolean;
  /** Dealt with by hand, so that it stays when its series stops falling on its date. */
  isException(row: Row): boolean;
  /** Whose days show it: first its owner, who is told of changes. */
  peopleOf(row: Row): (string | null)[];
  stateOf(row: Row, people: Person[]): ItemState;
  afterSeriesChange?(place: Place, seriesId: string): Promise<void>;
}
