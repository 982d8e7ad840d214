import type { api, PairedDevice } from '@dagsro/contract';
import { asSystem, select } from '../database/work';
import { Account, SignIn, SignInScope, StaffAssignment } from '../models';
import { found, Refusal } from '../refusal';
import { ownTransactions, type Access, type Controller } from '../routes/controller';
import { describeCitizen, sendCitizenCode } from '../services/codes/citizenCodes';
import { addDeviceServices, pairDevice } from '../services/devices/pair';
import { signOutDevice } from '../services/devices/unpair';

async function canManageDevices(access: Access, serviceId: string, citizenId: string): Promise<boolean> {
  if (access.to(serviceId).isAdmin) return true;
  const where = { serviceId, citizenId, staffId: access.caller.userId };
  return (await StaffAssignment.count({ where })) > 0;
}

function findDevices(serviceId: string, citizenId: string): Promise<PairedDevice[]> {
  return asSystem(() =>
    select<PairedDevice>(
      `SELECT s.id, s.device_name AS "deviceName", u.display_name AS "pairedByName", scope.created_at AS "pairedAt"
       FROM sign_ins s JOIN sign_in_scopes scope ON scope.sign_in_id = s.id JOIN users u ON u.id = scope.paired_by
       WHERE s.user_id = $citizenId AND scope.service_id = $serviceId
       ORDER BY scope.created_at DESC, s.id`,
      { serviceId, citizenId },
    ),
  );
}

export const devices: Controller<typeof api.devices> = {
  async list({ serviceId, citizenId }, access) {
    return {
      ...(await describeCitizen(serviceId, citizenId)),
      canManage: await canManageDevices(access, serviceId, citizenId),
      items: await findDevices(serviceId, citizenId),
    };
  },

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
