import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const news: Controller<typeof api.news> = {};
