import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const archive: Controller<typeof api.archive> = {};
