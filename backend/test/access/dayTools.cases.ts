import { Activity, ActivitySignup, Booking, Meal, MealSignup, Resource } from '../../src/models';
import { spanOf } from '../../src/services/localTime';
import { TODAY } from '../support/testServer';
import { MEMBERS, STAFF } from './cast';

const span = spanOf({ date: TODAY, startTime: '10:00', endTime: '11:00' }, 'Europe/Copenhagen');
const meal = (serviceId) =>
  Meal.create({
    serviceId,
    name: 'Soup',
    picture: 'meal',
    date: TODAY,
    servedAt: span.startsAt,
    signupDeadline: span.startsAt,
  });
const activity = (serviceId) => Activity.create({ serviceId, title: 'Walk', picture: 'walk', ...span });
const resource = (serviceId) =>
  Resource.create({
    serviceId,
    name: 'Laundry',
    picture: 'laundry',
    slotMinutes: 60,
    openFrom: '08:00',
    openTo: '20:00',
    maxPerUserPerWeek: 2,
  });

const offered = (make) => ({
  row: async ({ server, service }) => ({ id: (await server.system(() => make(service.id))).id }),
  read: MEMBERS,
  write: STAFF,
});

const personal = (make) => ({
  async row({ server, service, citizen }) {
    await server.system(() => make({ serviceId: service.id, userId: citizen.id }));
    return { user_id: citizen.id };
  },
  read: ['citizen', ...STAFF],
  write: ['citizen', ...STAFF],
});

export const tables = {
  meals: offered(meal),
  activities: offered(activity),
  resources: offered(resource),
  shifts: {
    row: async (cast) => ({ id: (await cast.addShift(cast.staff, TODAY, '07:00', '15:00')).id }),
    read: MEMBERS,
    write: STAFF,
  },
  meal_signups: personal(async (who) =>
    MealSignup.create({ ...who, mealId: (await meal(who.serviceId)).id }),
  ),
  activity_signups: personal(async (who) =>
    ActivitySignup.create({ ...who, activityId: (await activity(who.serviceId)).id }),
  ),
  bookings: personal(async (who) =>
    Booking.create({ ...who, ...span, resourceId: (await resource(who.serviceId)).id }),
  ),
};
