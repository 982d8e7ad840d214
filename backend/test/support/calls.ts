import { api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { CallSession } from '../../src/models';

/** Sends a client event on the socket of `device`, and resolves to the server's acknowledgement. */
export const sendEvent = (device, name, payload) => device.socket.emitWithAck(name, payload);

/** Resolves to the new call's `id`, with `code` if the server refused it. */
export async function ringUser(device, service, callee) {
  const id = randomUUID();
  return {
    id,
    ...(await sendEvent(device, 'call:ring', { id, serviceId: service.id, calleeId: callee.id })),
  };
}

export async function getCallStatuses(server, service) {
  const calls = await server.system(() =>
    CallSession.findAll({ where: { serviceId: service.id }, order: ['startedAt'] }),
  );
  return calls.map(({ status }) => status);
}

export async function getMissedCallNotifications(person) {
  const { items } = await person.call(api.notifications.list);
  return items.filter(({ kind }) => kind === 'missedCall');
}
