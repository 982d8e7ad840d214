import { CALL_ACCESS, type CallEventInput } from '@dagsro/contract';
import type { Caller } from '../../caller';
import { afterCommit, asSystem, now } from '../../database/work';
import { admitTo } from '../../middleware/access';
import { CallSession } from '../../models';
import { found, Refusal } from '../../refusal';
import type { ClientSocket } from '../../runtime';
import { closeCall, findParticipantRooms, hangUpCall, hasRingTimedOut, lockOpenCalls } from './closeCalls';
import { joinCallRoom } from './joinCallRoom';

/** Runs `update` as the system on the locked call `id`, which the sender's row rules must show. */
async function updateCall(id: string, update: (call: CallSession) => Promise<void>): Promise<void> {
  const call = found(await CallSession.findByPk(id));
  await asSystem(async () => update(await call.reload({ lock: true })));
}

export function acceptCall({ id }: CallEventInput<'call:accept'>, sender: Caller, socket: ClientSocket) {
  return updateCall(id, async (call) => {
    admitTo(CALL_ACCESS, sender, call.serviceId);
    if (call.calleeId !== sender.userId) throw new Refusal('FORBIDDEN');
    if (call.status !== 'ringing' || hasRingTimedOut(call)) throw new Refusal('NOT_FOUND');
    await call.update({ status: 'active', calleeSignInId: sender.signInId, calleeHeartbeatAt: now() });
    joinCallRoom(socket, call);
    const rooms = await findParticipantRooms(call);
    afterCommit(() => void socket.to(rooms).emit('call:accept', { id }));
  });
}

/** Does nothing once the call has stopped ringing, for example because another device accepted it. */
export function declineCall({ id }: CallEventInput<'call:decline'>, sender: Caller) {
  return updateCall(id, async (call) => {
    if (call.calleeId !== sender.userId) throw new Refusal('FORBIDDEN');
    if (call.status === 'ringing') await closeCall(call, 'declined');
  });
}

/** Checks the sign-in and not the socket, so that a device can end its call after reconnecting. */
export function endCall({ id }: CallEventInput<'call:end'>, sender: Caller) {
  return updateCall(id, async (call) => {
    if (![call.callerSignInId, call.calleeSignInId].includes(sender.signInId)) throw new Refusal('FORBIDDEN');
    if (!call.endedAt) await hangUpCall(call);
  });
}

export async function relaySignal(
  event: CallEventInput<'call:signal'>,
  _sender: Caller,
  socket: ClientSocket,
) {
  const call = found(await CallSession.findOne({ where: { id: event.id, status: 'active' } }));
  if (socket.data.callId !== call.id) throw new Refusal('FORBIDDEN');
  socket.to(call.roomName).emit('call:signal', event);
}

/** Runs `update` as the system on the locked call that `socket` is in, if there is one. */
async function updateJoinedCall(socket: ClientSocket, update: (call: CallSession) => Promise<unknown>) {
  const id = socket.data.callId;
  if (!id) return;
  await asSystem(async () => {
    const [call] = await lockOpenCalls({ id });
    if (call) await update(call);
    else delete socket.data.callId;
  });
}

export function recordHeartbeat(socket: ClientSocket): Promise<void> {
  return updateJoinedCall(socket, (call) => {
    const isCaller = call.callerId === socket.data.handshakeCaller.userId;
    return call.update(isCaller ? { callerHeartbeatAt: now() } : { calleeHeartbeatAt: now() });
  });
}

export const hangUpJoinedCall = (socket: ClientSocket) => updateJoinedCall(socket, hangUpCall);
