import { addDays, type api } from '@dagsro/contract';
import type { Standing } from '../caller';
import { JsonText, ownTransactions, type Controller } from '../routes/controller';
import { readOverview, readOverviewAppointments } from '../services/days/overview';
import { defaultDate } from '../services/days/scope';
import { fillForReading } from '../services/plans/fill';

/** Creates the missing occurrences of `date`, which defaults to today, and returns it. */
async function prepareDate(standings: Standing[], date = defaultDate(standings)): Promise<string> {
  // A night shift extends into the next date.
  await fillForReading(standings, date, addDays(date, 1));
  return date;
}

export const overview: Controller<typeof api.overview> = {
  get: ownTransactions(async (input, { standings }) => {
    const date = await prepareDate(standings, input.date);
    return new JsonText(await readOverview(standings, date, input.omit !== 'appointments'));
  }),

  listAppointments: ownTransactions(async (input, { standings }) => {
    const date = await prepareDate(standings, input.date);
    return new JsonText(await readOverviewAppointments(standings, date));
  }),
};
