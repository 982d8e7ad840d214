import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type ModelAttributes,
  type Sequelize,
} from 'sequelize';
import { now } from '../database/work';

/** Migrations own the schema, so a model names only its table and the type of each column. */
export class Table<Row extends Model> extends Model<InferAttributes<Row>, InferCreationAttributes<Row>> {
  declare static table: string;
  declare static columns: ModelAttributes;

  static connect(sequelize: Sequelize): void {
    this.init(this.columns, { sequelize, tableName: this.table });
  }
}

export const { BOOLEAN, DATE: INSTANT, DATEONLY, INTEGER, JSONB, TEXT, UUID } = DataTypes;
export const TEXTS = DataTypes.ARRAY(DataTypes.TEXT);

// Sequelize writes to a column's definition, so each model gets one of its own.
export const primaryId = () => ({ type: UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 });
export const keyPart = () => ({ type: UUID, primaryKey: true });
export const stamp = () => ({ type: INSTANT, defaultValue: now });

/** A bigint that PostgreSQL counts up. It arrives as text, and is read as a number. */
export const sequence = () => ({
  type: DataTypes.BIGINT,
  autoIncrement: true,
  get(this: Model): number {
    return Number(this.getDataValue('sequence'));
  },
});
