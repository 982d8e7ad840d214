import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const shifts: Controller<typeof api.shifts> = {};
