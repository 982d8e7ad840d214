import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const members: Controller<typeof api.members> = {};
