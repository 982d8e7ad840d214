import { keyPart, Table, UUID } from './Table';

export class GroupMember extends Table<GroupMember> {
  declare groupId: string;
  declare userId: string;
  declare serviceId: string;

  static override table = 'group_members';
  static override columns = { groupId: keyPart(), userId: keyPart(), serviceId: UUID };
}
