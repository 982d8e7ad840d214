import { alphabetical, type Participant } from '@dagsro/contract';
import { Op } from 'sequelize';
import type { Standing } from '../../caller';
import { pageByOffset } from '../../database/rows';
import { AwayPeriod } from '../../models';
import { findMembers, findPeople } from '../people';
import { findSignedUpUserIds, type SignupItem } from './signups';

export async function listParticipants(
  { serviceId, language }: Standing,
  item: SignupItem,
  paging: { cursor?: number; limit: number },
) {
  const { date } = item.state;
  const userIds = await findSignedUpUserIds(item);
  const people = await findPeople(userIds);
  const staff = await findMembers({ serviceId, userId: userIds, role: 'staff' });
  const staffIds = new Set(staff.map(({ userId }) => userId));
  const awayPeriods = await AwayPeriod.findAll({
    where: { serviceId, from: { [Op.lte]: date }, to: { [Op.gte]: date } },
    raw: true,
  });
  const awayIds = new Set(awayPeriods.map(({ citizenId }) => citizenId));
  const compareText = alphabetical(language);
  const participants = people
    .map((person): Participant => ({
      ...person,
      role: staffIds.has(person.id) ? 'staff' : 'citizen',
      away: awayIds.has(person.id),
    }))
    .sort((a, b) => compareText(a.displayName, b.displayName) || compareText(a.id, b.id));
  return pageByOffset(paging, ({ offset, limit }) => participants.slice(offset, offset + limit));
}
