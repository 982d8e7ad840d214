import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const groups: Controller<typeof api.groups> = {};
