import { afterCommit } from '../../database/work';
import type { CallSession } from '../../models';
import type { ClientSocket } from '../../runtime';

/** After the commit, makes `socket` one of the two sockets of `call`. */
export function joinCallRoom(socket: ClientSocket, call: CallSession): void {
  afterCommit(async () => {
    socket.data.callId = call.id;
    await socket.join(call.roomName);
  });
}
