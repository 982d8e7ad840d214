import type { Endpoint } from '@dagsro/contract';
import type { Caller, Standing } from '../caller';
import { found, Refusal } from '../refusal';
import type { Runtime } from '../runtime';
import { findCaller } from '../services/signIns';

type Gate = Pick<Endpoint, 'who' | 'tool'>;

/** The caller behind an Authorization header, on a request or a socket's handshake. */
export async function authenticate(
  runtime: Runtime,
  header: string | undefined,
  who: Gate['who'],
): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(header ?? '')?.[1];
  const caller = token ? await findCaller(runtime, token) : null;
  if (!caller) throw new Refusal('SIGNED_OUT');
  if (caller.mustChangePassword && who !== 'tokenHolder') throw new Refusal('PASSWORD_CHANGE_REQUIRED');
  return caller;
}

/** Those of the standings that may use an endpoint. Refuses when that leaves none. */
export function admit({ who, tool }: Gate, standings: Standing[]): Standing[] {
  if (typeof who === 'string') return standings;
  const byRole = standings.filter(
    ({ role, isAdmin }) => who.includes(role) || (isAdmin && who.includes('admin')),
  );
  if (byRole.length === 0) throw new Refusal('FORBIDDEN');
  const byTool = byRole.filter(({ enabledTools }) => !tool || enabledTools.includes(tool));
  if (byTool.length === 0) throw new Refusal('TOOL_OFF');
  return byTool;
}

/** The caller's standing in a service where they may use the endpoint. */
export function admitTo(gate: Gate, caller: Caller, serviceId: string): Standing {
  const standing = found(caller.standings.find((each) => each.serviceId === serviceId));
  admit(gate, [standing]);
  return standing;
}
