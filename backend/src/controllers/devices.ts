import type { api } from '@dagsro/contract';
import { asSystem } from '../database/work';
import { Account, SignIn, SignInScope } from '../models';
import { found, Refusal } from '../refusal';
import { ownTransactions, type Controller } from '../routes/controller';
import { sendCitizenCode } from '../services/codes/citizenCodes';
import { listDevices } from '../services/devices/listDevices';
import { addDeviceServices, pairDevice } from '../services/devices/pair';
import { canManageDevices, requireDeviceManager } from '../services/devices/permissions';
import { signOutDevice } from '../services/devices/unpair';

export const devices: Controller<typeof api.devices> = {
  list: ownTransactions(async ({ serviceId, citizenId }, access) => {
    const { assignedStaffIds, ...deviceList } = await listDevices(serviceId, citizenId);
    return { ...deviceList, canManage: canManageDevices(access.to(serviceId), assignedStaffIds) };
  }),

  async sendSignInCode({ serviceId, citizenId }, access) {
    await requireDeviceManager(access.to(serviceId), citizenId);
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
    await requireDeviceManager(access.to(serviceId), signIn.userId);
    await signOutDevice(id);
  },
};
