import { addDays, type api } from '@dagsro/contract';
import { Op } from 'sequelize';
import { nextVersion, pageByOffset } from '../database/rows';
import { now } from '../database/work';
import { Activity } from '../models';
import type { Controller } from '../routes/controller';
import { createFromInput } from '../services/createFromInput';
import {
  buildActivityColumns,
  findActivities,
  getActivity,
  toSignupItem,
} from '../services/dayTools/activities';
import { loadWithAdvisoryLock } from '../services/dayTools/advisoryLock';
import { listParticipants } from '../services/dayTools/participants';
import * as signups from '../services/dayTools/signups';
import { todayIn } from '../services/localTime';
import { notify } from '../services/notifications';

export const activities: Controller<typeof api.activities> = {
  list({ serviceId, ...paging }, access) {
    // An activity ends by the day after its `date`, so this bound lets the index skip the history.
    const yesterday = addDays(todayIn(access.to(serviceId).timeZone), -1);
    const where = { serviceId, date: { [Op.gte]: yesterday }, endsAt: { [Op.gt]: now() } };
    return pageByOffset(paging, (range) =>
      findActivities({ where, order: ['date', 'startsAt', 'id'], ...range }),
    );
  },

  async get({ id }, access) {
    const activity = await getActivity(id);
    access.to(activity.serviceId);
    return activity;
  },

  async create(input, access) {
    const { id, serviceId, ...fields } = input;
    const membership = access.to(serviceId);
    await createFromInput(Activity, input, () =>
      Activity.create({ id, serviceId, ...buildActivityColumns(fields, membership.timeZone) }),
    );
    signups.announceItem(membership, { type: 'activity', id });
    return getActivity(id);
  },

  async update({ id, version, ...fields }, access) {
    const [activity, membership] = await loadWithAdvisoryLock(access, Activity, id);
    const before = toSignupItem(activity);
    await activity.update({
      version: nextVersion(activity, version),
      ...buildActivityColumns(fields, membership.timeZone),
    });
    await signups.publishChange(membership, before, toSignupItem(activity));
    return getActivity(id);
  },

  async remove({ id }, access) {
    const [activity, membership] = await loadWithAdvisoryLock(access, Activity, id);
    const { serviceId, title, date, endsAt } = activity;
    const item = toSignupItem(activity);
    await signups.publishChange(membership, item, null);
    if (endsAt > now()) {
      const userIds = await signups.findSignedUpUserIds(item);
      // The shared `key` makes this replace the told change's notification.
      await notify(userIds, {
        serviceId,
        kind: 'activityDeleted',
        tool: 'activities',
        params: { title, date },
        key: id,
      });
    }
    await activity.destroy();
  },

  async setSignup({ id, ...signup }, access) {
    const [activity, membership] = await loadWithAdvisoryLock(access, Activity, id);
    await signups.setSignup(membership, toSignupItem(activity), {
      ...signup,
      callerId: access.caller.userId,
    });
    return getActivity(id);
  },

  async listSignups({ id, ...paging }, access) {
    const [activity, membership] = await access.load(Activity, id);
    return listParticipants(membership, toSignupItem(activity), paging);
  },
};
