import { api } from '@dagsro/contract';
import { addHome } from './home';
import { getMyDay } from './planQueries';

export const listChanges = async (citizen) => (await getMyDay(citizen)).changes;

export async function markAllSeen(person, citizen = person) {
  await person.call(api.planChanges.markSeen, { ids: (await listChanges(citizen)).map(({ id }) => id) });
}

/** A home with an appointment whose creation the citizen has acknowledged. */
export async function createSeenAppointment(server, input) {
  const home = await addHome(server);
  const { id } = await home.planAppointment(input);
  await markAllSeen(home.citizen);
  return { ...home, id };
}
