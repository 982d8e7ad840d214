import type { Endpoint, Endpoints, ParsedInputOf } from '@dagsro/contract';
import { Transaction, type Model, type ModelStatic } from 'sequelize';
import type { z } from 'zod';
import type { Caller, Standing } from '../caller';
import { admit, admitTo } from '../middleware/access';
import { found, Refusal } from '../refusal';

type ServiceRow = Model & { serviceId: string };

/** A signed-in caller at one endpoint, whose roles and tool every check here applies. */
export class Access {
  /** The services in which the caller may use the endpoint. */
  readonly standings: Standing[];

  constructor(
    private readonly endpoint: Endpoint,
    readonly caller: Caller,
  ) {
    this.standings = admit(endpoint, caller.standings);
  }

  /** The caller's standing in the service that the request is about. */
  to(serviceId: string): Standing {
    return admitTo(this.endpoint, this.caller, serviceId);
  }

  /** A row that the caller can see, with their standing in its service. */
  async load<Row extends ServiceRow>(model: ModelStatic<Row>, id: string): Promise<[Row, Standing]> {
    const row = found(await model.findByPk(id));
    return [row, this.to(row.serviceId)];
  }

  /** As `load`, for a row that the caller may change. Others wait for it until the transaction ends. */
  async lock<Row extends ServiceRow>(model: ModelStatic<Row>, id: string): Promise<[Row, Standing]> {
    const row = await model.findByPk(id, { lock: Transaction.LOCK.NO_KEY_UPDATE });
    if (row) return [row, this.to(row.serviceId)];
    // A lock finds nothing on a row that the caller can only read.
    await this.load(model, id);
    throw new Refusal('FORBIDDEN');
  }
}

/** A reply that PostgreSQL has already written as JSON. Its tests hold it to the reply schema. */
export class JsonText {
  constructor(readonly text: string) {}
}

type Reply<E extends Endpoint> =
  z.output<E['reply']> extends Record<string, never> ? void : z.input<E['reply']> | JsonText;

/** Runs in one transaction as the caller, unless it is marked with `ownTransactions`. */
export type Handler<E extends Endpoint> = (
  input: ParsedInputOf<E>,
  access: E['who'] extends 'anyone' ? { networkAddress: string } : Access,
) => Promise<Reply<E>>;

export type Controller<Subject extends Endpoints> = { [Name in keyof Subject]: Handler<Subject[Name]> };

const marked = new WeakSet<object>();

/** For a handler that is one prepared read, or that must not hold a connection while it hashes a password. */
export function ownTransactions<Run extends object>(handler: Run): Run {
  marked.add(handler);
  return handler;
}

export const hasOwnTransactions = (handler: object) => marked.has(handler);
