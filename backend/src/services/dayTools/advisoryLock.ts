import type { Model, ModelStatic } from 'sequelize';
import { takeTurn } from '../../database/work';
import type { Access } from '../../routes/controller';

/**
 * Loads a row under an advisory lock on `id`, which serialises sign-ups and bookings with each other and with
 * edits. `access.lock` cannot do that, since `FOR UPDATE` skips a row that a citizen may only read.
 */
export async function loadWithAdvisoryLock<Row extends Model & { serviceId: string }>(
  access: Access,
  model: ModelStatic<Row>,
  id: string,
) {
  await takeTurn(id);
  return access.load(model, id);
}
