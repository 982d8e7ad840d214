// Only the system may write call_sessions, so these functions run inside `asSystem`.
import { RING_TIMEOUT_MS, type FinalCallStatus } from '@dagsro/contract';
import { Op, type WhereOptions } from 'sequelize';
import { afterCommit, now, work } from '../../database/work';
import { CallSession, SignIn, SignInScope, User } from '../../models';
import { findListeners } from '../../sockets/announce';
import { notify } from '../notifications';

/** Longer than Socket.IO's ping interval (25 s) plus its ping timeout (20 s). */
const HEARTBEAT_TIMEOUT_MS = 60_000;

type CallFilter = WhereOptions<CallSession>;

const getElapsedMs = (since: Date) => now().getTime() - since.getTime();

export const hasRingTimedOut = (call: CallSession) => getElapsedMs(call.startedAt) >= RING_TIMEOUT_MS;

export function filterByParticipants(userIds: string[]): CallFilter {
  return { [Op.or]: [{ callerId: userIds }, { calleeId: userIds }] };
}

/** Locks and returns the ringing and active calls that match `filter`. */
export function lockOpenCalls(filter: CallFilter): Promise<CallSession[]> {
  return CallSession.findAll({ where: { ...filter, endedAt: null }, order: ['id'], lock: true });
}

/** The call's room and the room of each sign-in of the callee that may be ringing. */
export async function findParticipantRooms(call: CallSession): Promise<string[]> {
  const signIns = await SignIn.findAll({ where: { userId: call.calleeId }, attributes: ['id', 'paired'] });
  const scopes = await SignInScope.findAll({
    where: { serviceId: call.serviceId, signInId: signIns.map(({ id }) => id) },
  });
  const passwordSignInIds = signIns.filter(({ paired }) => !paired).map(({ id }) => id);
  return [call.roomName, ...passwordSignInIds, ...scopes.map(({ signInId }) => signInId)];
}

async function notifyMissedCall({ serviceId, callerId, calleeId }: CallSession): Promise<void> {
  const { displayName } = await User.findByPk(callerId, { rejectOnEmpty: true });
  await notify([calleeId], {
    serviceId,
    kind: 'missedCall',
    tool: 'calls',
    params: { byName: displayName },
    targetId: callerId,
    key: `missedCall:${callerId}`,
  });
}

/** Gives a locked, open `call` its final `status`, and tells both sides after the commit. */
export async function closeCall(call: CallSession, status: FinalCallStatus): Promise<void> {
  const { id, roomName } = call;
  await call.update({ status, endedAt: now() });
  if (status === 'missed') await notifyMissedCall(call);
  const rooms = await findParticipantRooms(call);
  afterCommit(() => {
    const { io } = work().runtime;
    if (status === 'declined') io.to(rooms).emit('call:decline', { id });
    else io.to(rooms).emit('call:end', { id, status });
    io.in(roomName).socketsLeave(roomName);
  });
}

/** Closes a locked `call` as missed if it is still ringing, otherwise as ended. */
export function hangUpCall(call: CallSession): Promise<void> {
  return closeCall(call, call.status === 'ringing' ? 'missed' : 'ended');
}

/** Ends the open calls that match `filter`, with no missed-call notification. */
export async function endCalls(filter: CallFilter): Promise<void> {
  for (const call of await lockOpenCalls(filter)) await closeCall(call, 'ended');
}

async function isStale(call: CallSession): Promise<boolean> {
  if (call.status === 'ringing') return hasRingTimedOut(call);
  const heartbeats = [call.callerHeartbeatAt, call.calleeHeartbeatAt];
  if (heartbeats.some((instant) => !instant || getElapsedMs(instant) >= HEARTBEAT_TIMEOUT_MS)) return true;

  const signIns = await findListeners({ serviceId: call.serviceId, userIds: [call.callerId, call.calleeId] });
  const hasAccess = (id: string | null) => signIns.some(({ signInId }) => signInId === id);
  return !hasAccess(call.callerSignInId) || !hasAccess(call.calleeSignInId);
}

/** Closes the calls matching `filter` that have timed out, or in which a device has lost access to the service. */
export async function closeStaleCalls(filter: CallFilter = {}): Promise<void> {
  for (const call of await lockOpenCalls(filter)) {
    if (await isStale(call)) await hangUpCall(call);
  }
}
