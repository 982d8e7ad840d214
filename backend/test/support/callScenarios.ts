import { ringUser, sendEvent } from './calls';
import { addHome } from './home';
import { listen } from './listen';

/** A service whose citizen and staff member each have one connected device. */
export async function connectHome(server, options) {
  const home = await addHome(server, options);
  return {
    ...home,
    citizenDevice: await listen(server, home.citizen),
    staffDevice: await listen(server, home.staff),
  };
}

/** The citizen calls the staff member. */
export async function startRingingCall(server) {
  const home = await connectHome(server);
  const { id } = await ringUser(home.citizenDevice, home.service, home.staff);
  return { ...home, id };
}

export async function startActiveCall(server) {
  const call = await startRingingCall(server);
  await sendEvent(call.staffDevice, 'call:accept', { id: call.id });
  return call;
}
