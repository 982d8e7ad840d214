import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const devices: Controller<typeof api.devices> = {};
