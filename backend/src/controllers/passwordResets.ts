import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const passwordResets: Controller<typeof api.passwordResets> = {};
