import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const media: Controller<typeof api.media> = {};
