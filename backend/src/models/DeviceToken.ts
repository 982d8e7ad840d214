import { keyPart, Table, TEXT, UUID } from './Table';

export class DeviceToken extends Table<DeviceToken> {
  declare signInId: string;
  declare userId: string;
  declare token: string;
  declare platform: string;

  static override table = 'device_tokens';
  static override columns = { signInId: keyPart(), userId: UUID, token: TEXT, platform: TEXT };
}
