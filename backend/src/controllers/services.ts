import { toggleTool, type api } from '@dagsro/contract';
import { Transaction } from 'sequelize';
import { asSystem } from '../database/work';
import { Department, Service } from '../models';
import { found, invalid } from '../refusal';
import type { Controller } from '../routes/controller';
import { endCalls } from '../services/calls/closeCalls';
import { createFromInput } from '../services/createFromInput';
import { announceMemberChange } from '../services/memberships/announceMemberChange';
import { lockMemberships } from '../services/memberships/lockMemberships';
import { clearFromSeries } from '../services/plans/leaving';
import { announce } from '../sockets/announce';

/** Refuses `name` if another department of the service has it, in any letter case. */
async function requireUniqueName({ id, serviceId, name }: Pick<Department, 'id' | 'serviceId' | 'name'>) {
  await lockMemberships(serviceId);
  const departments = await Department.findAll({ where: { serviceId } });
  const isDuplicate = departments.some(
    (other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase(),
  );
  if (isDuplicate) throw invalid({ name: 'duplicateName' });
}

export const services: Controller<typeof api.services> = {
  async setTool({ serviceId, tool, enabled }) {
    const service = found(await Service.findByPk(serviceId, { lock: Transaction.LOCK.NO_KEY_UPDATE }));
    await service.update({ enabledTools: toggleTool(service.enabledTools, tool, enabled) });
    if (tool === 'calls' && !enabled) await asSystem(() => endCalls({ serviceId }));
    announceMemberChange(serviceId);
  },

  createDepartment(fields) {
    return createFromInput(Department, fields, async () => {
      await requireUniqueName(fields);
      announceMemberChange(fields.serviceId);
      return Department.create(fields);
    });
  },

  async renameDepartment({ id, name }, access) {
    const [department, { serviceId }] = await access.load(Department, id);
    await requireUniqueName({ id, serviceId, name });
    announceMemberChange(serviceId);
    return department.update({ name });
  },

  async removeDepartment({ id }, access) {
    const [department, { serviceId }] = await access.load(Department, id);
    await lockMemberships(serviceId);
    // Foreign keys clear the department from rows, but not from the JSON templates of series.
    await clearFromSeries(serviceId, 'departmentId', id);
    await department.destroy();
    announceMemberChange(serviceId);
    announce('tasks', [], { serviceId, roles: ['staff'] });
    announce('handover', [], { serviceId, roles: ['staff'] });
    announce('shifts', [], { serviceId, roles: ['citizen', 'staff'] });
  },
};
