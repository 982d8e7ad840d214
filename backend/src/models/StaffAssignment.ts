import { keyPart, Table } from './Table';

export class StaffAssignment extends Table<StaffAssignment> {
  declare serviceId: string;
  declare citizenId: string;
  declare staffId: string;

  static override table = 'staff_assignments';
  static override columns = { serviceId: keyPart(), citizenId: keyPart(), staffId: keyPart() };
}
