import type { MealFields, SignupStatus } from '@dagsro/contract';
import { literal, type Attributes, type FindOptions } from 'sequelize';
import { Meal } from '../../models';
import { found } from '../../refusal';
import { instantAt, requirePlannable } from '../localTime';
import { buildItemState } from '../itemState';
import { resolveDeadline } from './signupDeadline';
import type { SignupItem } from './signups';

type MealWithStatus = Meal & SignupStatus & { away: boolean };

/** Finds meals with their sign-up count and the caller's status, in one query. */
export async function findMeals(options: FindOptions<Attributes<Meal>>) {
  const meals = await Meal.findAll({
    ...options,
    attributes: {
      include: [
        [literal('app.count_meal_signups(id, date)'), 'signupCount'],
        [
          literal('(SELECT count(*) > 0 FROM meal_signups WHERE (meal_id, user_id) = (id, app.me()))'),
          'signedUp',
        ],
        [literal('app.is_away(service_id, app.me(), date)'), 'away'],
      ],
    },
    raw: true,
  });
  return meals as MealWithStatus[];
}

export async function getMeal(id: string) {
  const [meal] = await findMeals({ where: { id } });
  return found(meal);
}

/** Validates the dates in `fields` and converts its clock times to instants. */
export function buildMealColumns(fields: MealFields, timeZone: string) {
  const { name, picture, description, allergens, date, servingTime } = fields;
  requirePlannable({ date }, timeZone);
  const servedAt = instantAt(date, servingTime, timeZone);
  const signupDeadline = resolveDeadline(fields, servedAt, timeZone) ?? servedAt;
  return { name, picture, description, allergens, date, servedAt, signupDeadline };
}

export function toSignupItem({ id, name, picture, date, servedAt, signupDeadline }: Meal): SignupItem {
  const state = buildItemState({ title: name, picture, date, startsAt: servedAt });
  return { type: 'meal', id, deadline: signupDeadline, capacity: null, state };
}
