import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const activities: Controller<typeof api.activities> = {};
