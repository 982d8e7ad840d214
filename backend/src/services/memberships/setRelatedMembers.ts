// Unchanged rows are kept, because deleting one also deletes that member's notifications from the relatives group.
import type { MemberKey } from '@dagsro/contract';
import { Op } from 'sequelize';
import { asSystem } from '../../database/work';
import { RelativeLink, StaffAssignment } from '../../models';
import { requireMembers } from '../people';

/** Replaces the staff assigned to the citizen `userId`. */
export async function setAssignedStaff(
  { serviceId, userId: citizenId }: MemberKey,
  assignedStaffIds: string[],
): Promise<void> {
  await requireMembers(serviceId, ['staff'], { assignedStaffIds });
  await StaffAssignment.destroy({
    where: { serviceId, citizenId, staffId: { [Op.notIn]: assignedStaffIds } },
  });
  await StaffAssignment.bulkCreate(
    assignedStaffIds.map((staffId) => ({ serviceId, citizenId, staffId })),
    { ignoreDuplicates: true },
  );
}

/** Replaces the citizens linked to the relative `userId`. Runs as the system, so the caller must authorize it. */
export async function setLinkedCitizens(
  { serviceId, userId: relativeId }: MemberKey,
  linkedCitizenIds: string[],
): Promise<void> {
  await requireMembers(serviceId, ['citizen'], { linkedCitizenIds });
  await asSystem(async () => {
    await RelativeLink.destroy({
      where: { serviceId, relativeId, citizenId: { [Op.notIn]: linkedCitizenIds } },
    });
    await RelativeLink.bulkCreate(
      linkedCitizenIds.map((citizenId) => ({ serviceId, relativeId, citizenId })),
      { ignoreDuplicates: true },
    );
  });
}
