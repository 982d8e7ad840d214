import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const unread: Controller<typeof api.unread> = {};
