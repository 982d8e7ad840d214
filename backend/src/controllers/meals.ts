import type { api } from '@dagsro/contract';
import { Op } from 'sequelize';
import { nextVersion, pageByOffset } from '../database/rows';
import { Meal } from '../models';
import type { Controller } from '../routes/controller';
import { createFromInput } from '../services/createFromInput';
import { loadWithAdvisoryLock } from '../services/dayTools/advisoryLock';
import { buildMealColumns, findMeals, getMeal, toSignupItem } from '../services/dayTools/meals';
import { listParticipants } from '../services/dayTools/participants';
import * as signups from '../services/dayTools/signups';
import { getWeekRange } from '../services/dayTools/weekRange';

export const meals: Controller<typeof api.meals> = {
  async list({ serviceId, from, ...paging }, access) {
    const week = getWeekRange(access.to(serviceId).timeZone, from);
    const where = { serviceId, date: { [Op.between]: [week.from, week.to] } };
    const page = await pageByOffset(paging, (range) =>
      findMeals({ where, order: ['servedAt', 'id'], ...range }),
    );
    return { ...page, ...week };
  },

  async get({ id }, access) {
    const meal = await getMeal(id);
    access.to(meal.serviceId);
    return meal;
  },

  async create(input, access) {
    const { id, serviceId, ...fields } = input;
    const membership = access.to(serviceId);
    await createFromInput(Meal, input, () =>
      Meal.create({ id, serviceId, ...buildMealColumns(fields, membership.timeZone) }),
    );
    signups.announceItem(membership, { type: 'meal', id });
    return getMeal(id);
  },

  async update({ id, version, ...fields }, access) {
    const [meal, membership] = await loadWithAdvisoryLock(access, Meal, id);
    const before = toSignupItem(meal);
    await meal.update({
      version: nextVersion(meal, version),
      ...buildMealColumns(fields, membership.timeZone),
    });
    await signups.publishChange(membership, before, toSignupItem(meal));
    return getMeal(id);
  },

  async remove({ id }, access) {
    const [meal, membership] = await loadWithAdvisoryLock(access, Meal, id);
    await signups.publishChange(membership, toSignupItem(meal), null);
    await meal.destroy();
  },

  async setSignup({ id, ...signup }, access) {
    const [meal, membership] = await loadWithAdvisoryLock(access, Meal, id);
    await signups.setSignup(membership, toSignupItem(meal), { ...signup, callerId: access.caller.userId });
    return getMeal(id);
  },

  async listSignups({ id, ...paging }, access) {
    const [meal, membership] = await access.load(Meal, id);
    return listParticipants(membership, toSignupItem(meal), paging);
  },
};
