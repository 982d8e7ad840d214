import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const meals: Controller<typeof api.meals> = {};
