import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const calls: Controller<typeof api.calls> = {};
