import { keyPart, Table } from './Table';

export class RelativeLink extends Table<RelativeLink> {
  declare serviceId: string;
  declare relativeId: string;
  declare citizenId: string;

  static override table = 'relative_links';
  static override columns = { serviceId: keyPart(), relativeId: keyPart(), citizenId: keyPart() };
}
