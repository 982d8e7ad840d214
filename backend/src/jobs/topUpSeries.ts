import { Service } from '../models';
import { horizonOf, openPlans } from '../services/plans/fill';
import { enqueue, type Job, type Payloads } from './queue';

export const topUpServices: Job = {
  schedule: '10 * * * *',
  async run() {
    for (const { id, timeZone, plannedUntil } of await Service.findAll()) {
      if (plannedUntil < horizonOf(timeZone))
        await enqueue('topUpService', { serviceId: id }, { key: `topUp:${id}` });
    }
  },
};

export const topUpService: Job<Payloads['topUpService']> = {
  async run({ serviceId }) {
    await openPlans(serviceId);
  },
};
