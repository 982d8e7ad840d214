import { and, Op, type Attributes, type FindOptions, type Model, type ModelStatic } from 'sequelize';
import { Refusal } from '../refusal';
import { takeTurn } from './work';

/** A create carries the client's id, so a double tap or a retry gets the row that the first one made. */
export async function createOnce<Row extends Model>(
  model: ModelStatic<Row>,
  id: string,
  create: () => Promise<Row>,
): Promise<Row> {
  await takeTurn(id);
  return (await model.findByPk(id)) ?? create();
}

/** The version to save after an edit that started from `version`. The row must be locked. */
export function nextVersion(row: { version: number }, version: number): number {
  if (row.version !== version) throw new Refusal('STALE');
  return version + 1;
}

/** A page from rows that were read with a limit one higher, which tells whether more follow. */
export function toPage<Row>(rows: Row[], limit: number, cursorAfter: (last: Row) => number) {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, next: rows.length > limit && last !== undefined ? cursorAfter(last) : null };
}

/** A page of a list that has no sequence to page by. The cursor counts the rows before it. */
export async function pageByOffset<Row>(
  { cursor = 0, limit }: { cursor?: number; limit: number },
  read: (range: { offset: number; limit: number }) => Promise<Row[]> | Row[],
) {
  return toPage(await read({ offset: cursor, limit: limit + 1 }), limit, () => cursor + limit);
}

/** A page of the rows that match `options`, newest first. The cursor is the last row's sequence. */
export async function pageBySequence<Row extends Model & { sequence: number }>(
  model: ModelStatic<Row>,
  { cursor, limit }: { cursor?: number; limit: number },
  { where, attributes }: Pick<FindOptions<Attributes<Row>>, 'where' | 'attributes'>,
) {
  const beforeCursor = cursor === undefined ? {} : { sequence: { [Op.lt]: cursor } };
  const rows = await model.findAll({
    where: and(where, beforeCursor),
    attributes,
    order: [['sequence', 'DESC']],
    limit: limit + 1,
  });
  return toPage(rows, limit, (last) => last.sequence);
}
