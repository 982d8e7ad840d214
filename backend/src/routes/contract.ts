import { api, hasBody, type Endpoint, type Endpoints } from '@dagsro/contract';
import type { Express, Request, RequestHandler } from 'express';
import * as controllers from '../controllers';
import { beginWork, transact } from '../database/work';
import { authenticate } from '../middleware/access';
import { parseInput } from '../refusal';
import type { Runtime } from '../runtime';
import { Access, hasOwnTransactions, JsonText, type Controller } from './controller';

type AnyHandler = (input: never, access: never) => Promise<unknown>;

function readInput(endpoint: Endpoint, request: Request) {
  const sent = (hasBody(endpoint) ? request.body : request.query) as object | undefined;
  return parseInput(endpoint.input, { ...sent, ...request.params });
}

function serve(runtime: Runtime, endpoint: Endpoint, handler: AnyHandler): RequestHandler {
  return async (request, response) => {
    const caller =
      endpoint.who === 'anyone'
        ? null
        : await authenticate(runtime, request.headers.authorization, endpoint.who);
    const access = caller && new Access(endpoint, caller);
    const input = readInput(endpoint, request);
    if (typeof input.serviceId === 'string') access?.to(input.serviceId);

    const run = () => handler(input as never, (access ?? { networkAddress: request.ip }) as never);
    const reply = await beginWork(runtime, caller, () =>
      hasOwnTransactions(handler) ? run() : transact(run),
    );
    // Parsing drops every column that the reply schema does not list.
    const json = reply instanceof JsonText ? reply.text : JSON.stringify(endpoint.reply.parse(reply ?? {}));
    response.type('json').send(json);
  };
}

/** Gives every endpoint of the contract its route. A missing handler fails to compile. */
export function mountContract(app: Express, runtime: Runtime): void {
  const handlers: Record<string, Record<string, AnyHandler>> = controllers satisfies {
    [Subject in keyof typeof api]: Controller<(typeof api)[Subject]>;
  };
  const routes = Object.entries<Endpoints>(api).flatMap(([subject, endpoints]) =>
    Object.entries(endpoints).map(([name, endpoint]) => ({ endpoint, handler: handlers[subject]?.[name] })),
  );
  // Fixed paths go first, so that `/tasks/:id` cannot swallow `/tasks/take`.
  routes.sort((a, b) => a.endpoint.path.split(':').length - b.endpoint.path.split(':').length);
  for (const { endpoint, handler } of routes) {
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    if (handler) app[method](endpoint.path, serve(runtime, endpoint, handler));
  }
}
