import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const invitations: Controller<typeof api.invitations> = {};
