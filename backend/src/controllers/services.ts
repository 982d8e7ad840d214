import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const services: Controller<typeof api.services> = {};
