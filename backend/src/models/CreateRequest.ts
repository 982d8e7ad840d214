import { INSTANT, primaryId, Table, TEXT } from './Table';

export class CreateRequest extends Table<CreateRequest> {
  declare id: string;
  declare inputHash: string;
  declare createdAt: Date;

  static override table = 'create_requests';
  static override columns = { id: primaryId(), inputHash: TEXT, createdAt: INSTANT };
}
