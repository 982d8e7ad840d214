import { CALL_ACCESS, RING_TIMEOUT_MS, type CallEventInput } from '@dagsro/contract';
import type { Caller } from '../../caller';
import { afterCommit, asSystem, takeTurn } from '../../database/work';
import { enqueue } from '../../jobs/queue';
import { admitTo } from '../../middleware/access';
import { CallSession } from '../../models';
import { found, Refusal } from '../../refusal';
import type { ClientSocket } from '../../runtime';
import { findListeners, socketsOf } from '../../sockets/announce';
import { findPeople, requireMembers } from '../people';
import { closeStaleCalls, filterByParticipants, hasRingTimedOut, lockOpenCalls } from './closeCalls';
import { getCalleeRole } from './contacts';
import { joinCallRoom } from './joinCallRoom';

async function buildRingEvent({ id, serviceId, callerId }: CallSession) {
  const [caller] = await findPeople([callerId]);
  return { id, serviceId, caller: found(caller) };
}

/** Holds an advisory lock on both users until the commit, so only one of two concurrent calls passes. */
async function requireAvailable(callerId: string, calleeId: string): Promise<void> {
  const userIds = [callerId, calleeId].sort();
  for (const userId of userIds) await takeTurn(`calls:${userId}`);
  await closeStaleCalls(filterByParticipants(userIds));
  const openCalls = await lockOpenCalls(filterByParticipants(userIds));
  const busyUserIds = openCalls.flatMap((call) => [call.callerId, call.calleeId]);
  if (busyUserIds.includes(callerId)) throw new Refusal('ALREADY_IN_CALL');
  if (busyUserIds.includes(calleeId)) throw new Refusal('BUSY');
}

export async function ringCall(
  { id, serviceId, calleeId }: CallEventInput<'call:ring'>,
  sender: Caller,
  socket: ClientSocket,
): Promise<void> {
  const { role } = admitTo(CALL_ACCESS, sender, serviceId);
  await requireMembers(serviceId, [getCalleeRole(role)], { calleeId });
  const call = await asSystem(async () => {
    await requireAvailable(sender.userId, calleeId);
    return CallSession.create({
      id,
      serviceId,
      calleeId,
      callerId: sender.userId,
      callerSignInId: sender.signInId,
      roomName: `call:${id}`,
      status: 'ringing',
    });
  });
  await enqueue('markCallMissed', { id }, { delayMs: RING_TIMEOUT_MS });
  joinCallRoom(socket, call);

  const event = await buildRingEvent(call);
  const calleeSignIns = await findListeners({ serviceId, userIds: [calleeId] });
  afterCommit(() => void socketsOf(calleeSignIns)?.emit('call:ring', event));
}

/** Rings a `socket` that connects while its user is being called. */
export async function resendRing({ userId }: Caller, socket: ClientSocket): Promise<void> {
  const call = await CallSession.findOne({ where: { calleeId: userId, status: 'ringing', endedAt: null } });
  if (call && !hasRingTimedOut(call)) socket.emit('call:ring', await buildRingEvent(call));
}
