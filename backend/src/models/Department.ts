import type { CreationOptional } from 'sequelize';
import { primaryId, Table, TEXT, UUID } from './Table';

export class Department extends Table<Department> {
  declare id: CreationOptional<string>;
  declare serviceId: string;
  declare name: string;

  static override table = 'departments';
  static override columns = { id: primaryId(), serviceId: UUID, name: TEXT };
}
