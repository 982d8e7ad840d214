// Each subject has a `*.cases.ts` file here. A table or an endpoint that none of them lists fails the suite.
//
//   tables:    { name: { row(cast) → columns that find one row, read: [who], write: [who] } }
//   endpoints: { 'subject.name': { input(cast, person) → a valid input, allow: [who], hides? } }
//
// With `hides`, the others may get a reply too, as long as it holds none of what `hides(cast, input)` lists.
import { api, TOOLS } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { select } from '../../src/database/work';
import { errorCode } from '../../src/faults';
import { Service } from '../../src/models';
import { useServer } from '../support/useServer';
import { assembleCast, EVERYONE } from './cast';

const subjects = Object.values(import.meta.glob('./*.cases.ts', { eager: true }));
const tables = Object.assign({}, ...subjects.map((subject) => subject.tables));
const cases = Object.assign({}, ...subjects.map((subject) => subject.endpoints));
const endpoints = Object.entries(api).flatMap(([subject, each]) =>
  Object.entries(each).map(([name, endpoint]) => [`${subject}.${name}`, endpoint]),
);

const server = await useServer();
const inOrder = (people) => EVERYONE.filter((who) => people.includes(who));

async function thoseWho(can) {
  const able = [];
  for (const who of EVERYONE) if (await can(who)) able.push(who);
  return able;
}

describe('tables', () => {
  const ROW_RULE = '42501';

  /** Whether the row rules let a statement reach a row. Nothing is kept. */
  function reaches(person, sql, bind) {
    const tried = server.asPerson(person, async () => {
      const [, result] = await server.runtime.sequelize.query(sql, { bind });
      throw { reached: (result.rowCount ?? result) > 0 };
    });
    // Constraints are checked after the rules, so a broken one means that the rules let it through.
    return tried.catch((error) => {
      if ('reached' in error) return error.reached;
      if (errorCode(error) === ROW_RULE || errorCode(error) === 'DG001') return false;
      if (errorCode(error)?.startsWith('23')) return true;
      throw error;
    });
  }

  test('every table has row rules and a case', async () => {
    const all = await server.system(() =>
      select(
        `SELECT c.relname, relrowsecurity FROM pg_class c WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm')`,
      ),
    );
    expect(all.filter((table) => !table.relrowsecurity)).toEqual([]);
    expect(Object.keys(tables).sort()).toEqual(all.map(({ relname }) => relname).sort());
  });

  test.for(Object.entries(tables))('%s', async ([table, { row, read, write }]) => {
    const cast = await assembleCast(server);
    const where = { where: JSON.stringify(await row(cast)) };
    const matching = `to_jsonb(t) @> $where::jsonb`;
    const [{ stored, columns }] = await server.system(() =>
      select(
        `SELECT to_jsonb(t)::text AS stored, (
           SELECT string_agg(quote_ident(attname), ',') FROM pg_attribute
           WHERE attrelid = '${table}'::regclass AND attnum > 0 AND attgenerated = '' AND attidentity = '' AND NOT attisdropped) AS columns
         FROM ${table} t WHERE ${matching}`,
        where,
      ),
    );
    const [column] = columns.split(',');

    const readers = await thoseWho(
      async (who) =>
        (await server.queryAs(cast[who], `SELECT FROM ${table} t WHERE ${matching}`, where)).length,
    );
    const writers = await thoseWho(
      async (who) =>
        (await reaches(cast[who], `UPDATE ${table} t SET ${column} = ${column} WHERE ${matching}`, where)) ||
        (await reaches(cast[who], `DELETE FROM ${table} t WHERE ${matching}`, where)) ||
        reaches(
          cast[who],
          `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM jsonb_populate_record(NULL::${table}, $stored)`,
          { stored },
        ),
    );
    expect({ readers, writers }).toEqual({ readers: inOrder(read), writers: inOrder(write) });
  });
});

describe('endpoints', () => {
  test('every endpoint has a case', () => {
    expect(Object.keys(cases).sort()).toEqual(endpoints.map(([name]) => name).sort());
  });

  test.for(endpoints.filter(([name]) => cases[name]))('%s', async ([name, endpoint]) => {
    const { input = () => ({}), allow, hides } = cases[name];
    const cast = await assembleCast(server);

    const served = await thoseWho(async (who) => {
      const sent = await input(cast, cast[who]);
      const { status, body } = await cast[who].attempt(endpoint, sent);
      expect([200, 401, 403, 404], `${who}: ${JSON.stringify(body)}`).toContain(status);
      return (
        status === 200 &&
        (!hides || hides(cast, sent).some((secret) => JSON.stringify(body).includes(secret)))
      );
    });
    expect(served).toEqual(inOrder(allow));

    if (!endpoint.tool) return;
    const person = cast[allow[0]];
    const sent = await input(cast, person);
    const enabledTools = TOOLS.filter((tool) => tool !== endpoint.tool);
    await server.system(() => Service.update({ enabledTools }, { where: { id: cast.service.id } }));
    expect((await person.attempt(endpoint, sent)).body.code).toBe('TOOL_OFF');
  });
});
