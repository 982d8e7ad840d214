import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const gallery: Controller<typeof api.gallery> = {};
