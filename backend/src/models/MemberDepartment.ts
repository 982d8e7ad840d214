import { keyPart, Table } from './Table';

export class MemberDepartment extends Table<MemberDepartment> {
  declare serviceId: string;
  declare userId: string;
  declare departmentId: string;

  static override table = 'member_departments';
  static override columns = { serviceId: keyPart(), userId: keyPart(), departmentId: keyPart() };
}
