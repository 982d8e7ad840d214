import { createHash } from 'node:crypto';
import type { Model, ModelStatic } from 'sequelize';
import { createOnce } from '../database/rows';
import { select } from '../database/work';
import { Refusal } from '../refusal';

/**
 * As `createOnce`, for the `input` of a form. After a lost response a user can edit the form and submit the same id
 * again. Returning the stored row would silently discard those edits, so that throws ALREADY_CREATED.
 */
export async function createFromInput<Row extends Model>(
  model: ModelStatic<Row>,
  input: { id: string },
  create: () => Promise<Row>,
): Promise<Row> {
  const row = await createOnce(model, input.id, create);
  const inputHash = createHash('sha256').update(JSON.stringify(input)).digest('hex');
  const [firstRequest] = await select<{ inputHash: string }>(
    'SELECT app.record_create_request($id, $inputHash) AS "inputHash"',
    { id: input.id, inputHash },
  );
  if (firstRequest?.inputHash !== inputHash) throw new Refusal('ALREADY_CREATED');
  return row;
}
