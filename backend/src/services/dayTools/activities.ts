import type { ActivityFields, SignupStatus } from '@dagsro/contract';
import { literal, type Attributes, type FindOptions } from 'sequelize';
import { Activity } from '../../models';
import { found } from '../../refusal';
import { requirePlannable, spanOf } from '../localTime';
import { buildItemState } from '../itemState';
import { resolveDeadline } from './signupDeadline';
import type { SignupItem } from './signups';

const IS_SIGNED_UP =
  '(SELECT count(*) > 0 FROM activity_signups WHERE (activity_id, user_id) = (id, app.me()))';

/** Finds activities with their sign-up count, free spots and the caller's status, in one query. */
export async function findActivities(options: FindOptions<Attributes<Activity>>) {
  const activities = await Activity.findAll({
    ...options,
    attributes: {
      include: [
        [literal('app.count_activity_signups(id)'), 'signupCount'],
        [literal(IS_SIGNED_UP), 'signedUp'],
      ],
    },
    raw: true,
  });
  return (activities as (Activity & SignupStatus)[]).map((activity) => ({
    ...activity,
    freeSpots: activity.capacity === null ? null : Math.max(0, activity.capacity - activity.signupCount),
  }));
}

export async function getActivity(id: string) {
  const [activity] = await findActivities({ where: { id } });
  return found(activity);
}

/** Validates the dates in `fields` and converts its clock times to instants. */
export function buildActivityColumns(fields: ActivityFields, timeZone: string) {
  const { title, picture, description, place, capacity, date } = fields;
  requirePlannable({ date }, timeZone);
  const span = spanOf(fields, timeZone);
  const signupDeadline = resolveDeadline(fields, span.startsAt, timeZone);
  return { title, picture, description, place, capacity, ...span, signupDeadline };
}

export function toSignupItem(activity: Activity): SignupItem {
  const { id, capacity, signupDeadline, startsAt } = activity;
  return {
    type: 'activity',
    id,
    deadline: signupDeadline ?? startsAt,
    capacity,
    state: buildItemState(activity),
  };
}
