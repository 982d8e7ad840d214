import { addDays, type api } from '@dagsro/contract';
import { Op } from 'sequelize';
import { pageByOffset } from '../database/rows';
import { Appointment, Series } from '../models';
import { Refusal } from '../refusal';
import type { Controller } from '../routes/controller';
import { createFromInput } from '../services/createFromInput';
import { findClashes } from '../services/days/clashes';
import { idsOf, standingsOver } from '../services/days/scope';
import { spanOf } from '../services/localTime';
import { requireMembers } from '../services/people';
import { appointmentKind, staffNoteOf } from '../services/plans/appointmentKind';
import { createPlan } from '../services/plans/create';
import { editPlan, lockPlanned, removePlan } from '../services/plans/edit';
import { fillForReading, openPlans } from '../services/plans/fill';
import { publishing } from '../services/plans/publish';
import { datesOf, ruleFrom } from '../services/plans/recurrence';

const CLASH_DAYS = 28;

export const appointments: Controller<typeof api.appointments> = {
  async list({ ownerUserId, from, to, ...paging }, access) {
    const standings = await standingsOver(ownerUserId, access.standings);
    await fillForReading(standings, from, to, [ownerUserId]);
    const where = {
      ownerUserId,
      serviceId: idsOf(standings),
      date: { [Op.between]: [addDays(from, -1), to] },
      lastDate: { [Op.gte]: from },
      hidden: false,
    };
    return pageByOffset(paging, (range) =>
      Appointment.findAll({ where, order: ['startsAt', 'id'], raw: true, ...range }),
    );
  },

  async get({ id }, access) {
    const [appointment, { role }] = await access.load(Appointment, id);
    if (appointment.deletedAt) throw new Refusal('NOT_FOUND');
    if (role !== 'staff') return appointment;
    const repeat = appointment.seriesId ? await Series.findByPk(appointment.seriesId) : null;
    return { ...appointment.get(), repeat, staffNote: await staffNoteOf(appointment) };
  },

  create(input, access) {
    const { id, serviceId, alsoFor, repeat, ...fields } = input;
    const place = access.to(serviceId);
    return createFromInput(Appointment, input, async () => {
      // Locked before the checks, so that nobody leaves between a check and the insert.
      await openPlans(serviceId);
      await requireMembers(serviceId, ['citizen', 'staff'], { ownerUserId: fields.ownerUserId });
      await requireMembers(serviceId, ['citizen'], { alsoFor });
      await requireMembers(serviceId, ['staff'], { companionUserId: fields.companionUserId });
      for (const ownerUserId of alsoFor.filter((userId) => userId !== fields.ownerUserId)) {
        await createPlan(appointmentKind, place, { fields: { ...fields, ownerUserId }, repeat });
      }
      return createPlan(appointmentKind, place, { id, fields, repeat });
    });
  },

  async update({ id, version, scope, repeat, ...fields }, access) {
    const [{ ownerUserId }, place] = await access.load(Appointment, id);
    const appointment = await lockPlanned(appointmentKind, place, id);
    await requireMembers(place.serviceId, ['citizen', 'staff'], { ownerUserId });
    await requireMembers(place.serviceId, ['staff'], { companionUserId: fields.companionUserId });
    await editPlan(appointmentKind, place, appointment, {
      version,
      scope,
      repeat,
      fields: { ...fields, ownerUserId },
    });
  },

  async setCancelled({ id, cancelled, reason }, access) {
    const [, place] = await access.load(Appointment, id);
    const appointment = await lockPlanned(appointmentKind, place, id);
    return publishing(appointmentKind, place, { id }, () =>
      appointment.update({ cancelled, cancelReason: cancelled ? reason : null }),
    );
  },

  async remove({ id, scope }, access) {
    const [, place] = await access.load(Appointment, id);
    await removePlan(appointmentKind, place, await lockPlanned(appointmentKind, place, id), scope);
  },

  async findClashes({ serviceId, userIds, repeat, exceptId, ...when }, access) {
    const lastDate = addDays(when.date, repeat ? CLASH_DAYS - 1 : 0);
    const dates = repeat ? datesOf(ruleFrom(repeat, when.date), when.date, lastDate) : [when.date];
    const spans = dates.map((date) => spanOf({ ...when, date }, access.to(serviceId).timeZone));
    const edited = exceptId ? await Appointment.findByPk(exceptId) : null;
    await requireMembers(serviceId, ['citizen', 'staff'], { userIds });
    await fillForReading(access.standings, when.date, addDays(lastDate, 1), userIds);
    return {
      items: await findClashes(access.standings, userIds, spans, edited?.seriesId ?? exceptId ?? null),
    };
  },
};
