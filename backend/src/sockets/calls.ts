import { CALL_EVENT_INPUTS, type CallEventName, type CallEventReply } from '@dagsro/contract';
import type { z } from 'zod';
import type { Caller } from '../caller';
import { beginWork, transact } from '../database/work';
import { loggable } from '../faults';
import { authenticate } from '../middleware/access';
import { toRefusal } from '../middleware/errors';
import { parseInput } from '../refusal';
import type { ClientSocket, Runtime } from '../runtime';
import {
  acceptCall,
  declineCall,
  endCall,
  hangUpJoinedCall,
  recordHeartbeat,
  relaySignal,
} from '../services/calls/callActions';
import { resendRing, ringCall } from '../services/calls/ringCall';

type EventHandler<Input> = (input: Input, sender: Caller, socket: ClientSocket) => Promise<void>;

function createEventHandler<Input>(
  schema: z.ZodType<Input>,
  handler: EventHandler<Input>,
): EventHandler<unknown> {
  return (payload, sender, socket) => {
    const input = parseInput(schema, payload);
    return transact(() => handler(input, sender, socket));
  };
}

const EVENT_HANDLERS: Record<CallEventName, EventHandler<unknown>> = {
  'call:ring': createEventHandler(CALL_EVENT_INPUTS['call:ring'], ringCall),
  'call:accept': createEventHandler(CALL_EVENT_INPUTS['call:accept'], acceptCall),
  'call:decline': createEventHandler(CALL_EVENT_INPUTS['call:decline'], declineCall),
  'call:end': createEventHandler(CALL_EVENT_INPUTS['call:end'], endCall),
  'call:signal': createEventHandler(CALL_EVENT_INPUTS['call:signal'], relaySignal),
};

/** Authenticates each event anew, since the sender's access may have changed after the handshake. */
async function handleEvent(
  runtime: Runtime,
  socket: ClientSocket,
  handler: EventHandler<unknown>,
  payload: unknown,
): Promise<CallEventReply> {
  try {
    const sender = await authenticate(runtime, socket.handshake.headers.authorization, 'signedIn');
    await beginWork(runtime, sender, () => handler(payload, sender, socket));
    return {};
  } catch (error) {
    const { code, message } = toRefusal(error, payload);
    if (code === 'SERVER_ERROR') runtime.log.error('A call event failed', loggable(error));
    return { code, message };
  }
}

/** Handles the call events of every socket. `drain` resolves when the pending handlers have finished. */
export function serveCalls(runtime: Runtime) {
  const pendingTasks = new Set<Promise<void>>();

  runtime.io.on('connection', (socket) => {
    const { handshakeCaller } = socket.data;
    let lastTask = Promise.resolve();

    /** Runs a socket's tasks in order, so that a hang-up or disconnect cannot overtake its own ring. */
    function enqueueTask(run: () => Promise<void>): void {
      const task: Promise<void> = lastTask
        .then(() => beginWork(runtime, handshakeCaller, run))
        .catch((error: unknown) => runtime.log.error('A call task failed', loggable(error)))
        .finally(() => pendingTasks.delete(task));
      pendingTasks.add(task);
      lastTask = task;
    }

    enqueueTask(() => transact(() => resendRing(handshakeCaller, socket)));

    for (const [name, handler] of Object.entries(EVENT_HANDLERS)) {
      socket.on(name, (payload, acknowledge) =>
        enqueueTask(async () => {
          const reply = await handleEvent(runtime, socket, handler, payload);
          if (typeof acknowledge === 'function') acknowledge(reply);
        }),
      );
    }
    socket.conn.on('heartbeat', () => enqueueTask(() => recordHeartbeat(socket)));
    socket.on('disconnect', () => enqueueTask(() => hangUpJoinedCall(socket)));
  });

  return { drain: () => Promise.all(pendingTasks) };
}
