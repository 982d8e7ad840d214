import { dateIn, type Topic } from '@dagsro/contract';
import { Op } from 'sequelize';
import type { Place } from '../../caller';
import { now } from '../../database/work';
import { Activity, ActivitySignup, Booking, Meal, MealSignup, Shift } from '../../models';
import { announce } from '../../sockets/announce';

const AFFECTED_TOPICS: Topic[] = ['meals', 'activities', 'bookings', 'shifts'];

async function deleteFutureSignups(serviceId: string, userId: string): Promise<void> {
  const inFuture = { [Op.gt]: now() };
  const meals = await Meal.findAll({ where: { serviceId, servedAt: inFuture }, attributes: ['id'] });
  await MealSignup.destroy({ where: { userId, mealId: meals.map(({ id }) => id) } });
  const activities = await Activity.findAll({ where: { serviceId, endsAt: inFuture }, attributes: ['id'] });
  await ActivitySignup.destroy({ where: { userId, activityId: activities.map(({ id }) => id) } });
}

/** Deletes shifts that have not started, and ends a running one now. */
async function deleteFutureShifts({ serviceId, timeZone }: Place, staffUserId: string): Promise<void> {
  await Shift.destroy({ where: { serviceId, staffUserId, startsAt: { [Op.gte]: now() } } });
  await Shift.update(
    { endsAt: now(), lastDate: dateIn(now().getTime() - 1, timeZone) },
    { where: { serviceId, staffUserId, endsAt: { [Op.gt]: now() } } },
  );
}

/** Frees the future sign-ups, bookings and shifts of `userId` in one service. */
export async function releaseReservations(service: Place, userId: string): Promise<void> {
  const { serviceId } = service;
  await deleteFutureSignups(serviceId, userId);
  await Booking.update({ status: 'cancelled' }, { where: { serviceId, userId, endsAt: { [Op.gt]: now() } } });
  await deleteFutureShifts(service, userId);
  for (const topic of AFFECTED_TOPICS) announce(topic, [], { serviceId, roles: ['citizen', 'staff'] });
}
