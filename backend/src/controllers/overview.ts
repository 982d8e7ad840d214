import { addDays, type api } from '@dagsro/contract';
import { JsonText, ownTransactions, type Controller } from '../routes/controller';
import { readOverview } from '../services/days/overview';
import { defaultDate } from '../services/days/scope';
import { fillForReading } from '../services/plans/fill';

export const overview: Controller<typeof api.overview> = {
  get: ownTransactions(async (input, { standings }) => {
    const date = input.date ?? defaultDate(standings);
    // A night shift reaches into the next date.
    await fillForReading(standings, date, addDays(date, 1));
    return new JsonText(await readOverview(standings, date));
  }),
};
