import type { api } from '@dagsro/contract';
import { asSystem } from '../database/work';
import { Account, SignIn, SignInScope, StaffAssignment } from '../models';
import { found, Refusal } from '../refusal';
import { ownTransactions, type Access, type Controller } from '../routes/controller';
import { sendCitizenCode } from '../services/codes/citizenCodes';
import { listDevices } from '../services/devices/listDevices';
import { addDeviceServices, pairDevice } from '../services/devices/pair';
import { signOutDevice } from '../services/devices/unpair';

async function canManageDevices(access: Access, serviceId: string, citizenId: string): Promise<boolean> {
  if (access.to(serviceId).isAdmin) return true;
  const where = { serviceId, citizenId, staffId: access.caller.userId };
  return (await StaffAssignment.count({ where })) > 0;
}

export const devices: Controller<typeof api.devices> = {
  list: ownTransactions(async ({ serviceId, citizenId }, access) => {
    const { assignedStaffIds, ...deviceList } = await listDevices(serviceId, citizenId);
    const canManage = access.to(serviceId).isAdmin || assignedStaffIds.includes(access.caller.userId);
    return { ...deviceList, canManage };
  }),

  async sendSignInCode({ serviceId, citizenId }, access) {
    if (!(await canManageDevices(access, serviceId, citizenId))) throw new Refusal('FORBIDDEN');
    const { userId: issuedBy, email } = found(await Account.findByPk(access.caller.userId));
    await sendCitizenCode({ kind: 'signIn', email, serviceId, userId: citizenId, issuedBy });
  },

  pair: ownTransactions(async ({ code, deviceName }, { networkAddress }) => ({
    token: await pairDevice(code, deviceName, networkAddress),
    mustChangePassword: false,
  })),

  addService: ownTransactions(async ({ code }, { caller }) => {
    const signIn = await asSystem(() => SignIn.findByPk(caller.signInId));
    if (!signIn?.paired) throw new Refusal('FORBIDDEN');
    await addDeviceServices(code, caller);
  }),

  async remove({ id, serviceId }, access) {
    const signIn = await asSystem(async () => {
      const scope = found(await SignInScope.findOne({ where: { signInId: id, serviceId } }));
      return found(await SignIn.findByPk(scope.signInId));
    });
    if (!(await canManageDevices(access, serviceId, signIn.userId))) throw new Refusal('FORBIDDEN');
    await signOutDevice(id);
  },
};
