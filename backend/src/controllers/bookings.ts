import type { api } from '@dagsro/contract';
import type { Controller } from '../routes/controller';

export const bookings: Controller<typeof api.bookings> = {};
