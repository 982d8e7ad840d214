import { alphabetical, type api } from '@dagsro/contract';
import { transact } from '../database/work';
import { Account, Department, MemberDepartment, RelativeLink, Service, User } from '../models';
import { found, invalid, Refusal } from '../refusal';
import { ownTransactions, type Controller } from '../routes/controller';
import { checkPassword, isCurrentPassword, setPassword } from '../services/passwords';
import { preferencesOf } from '../services/preferences';
import { endSignIns, keepSignInAlive, startSignIn } from '../services/signIns';

export const auth: Controller<typeof api.auth> = {
  signIn: ownTransactions(async ({ email, password }, { networkAddress }) => {
    const account = await checkPassword(email, password, networkAddress);
    if (!account) throw new Refusal('WRONG_DETAILS');
    const { token } = await startSignIn(account.userId);
    return { token, mustChangePassword: account.mustChangePassword };
  }),

  changePassword: ownTransactions(async ({ currentPassword, newPassword }, { caller }) => {
    const account = await transact(() => Account.findByPk(caller.userId));
    if (!account) throw new Refusal('FORBIDDEN');
    if (!currentPassword && !caller.mustChangePassword) throw invalid({ currentPassword: 'required' });
    if (currentPassword && !(await checkPassword(account.email, currentPassword, caller.signInId))) {
      throw invalid({ currentPassword: 'wrongPassword' });
    }
    if (await isCurrentPassword(caller.userId, newPassword)) throw invalid({ newPassword: 'samePassword' });
    await setPassword(caller.userId, newPassword, caller.signInId);
  }),

  signOut: (_input, { caller }) => endSignIns({ id: caller.signInId }),

  async me(_input, { caller: { userId, signInId, standings } }) {
    await keepSignInAlive(signInId);
    const user = found(await User.findByPk(userId, { raw: true }));
    const account = await Account.findByPk(userId);
    const services = await Service.findAll();
    const departments = await Department.findAll();
    const ownDepartments = await MemberDepartment.findAll({ where: { userId } });
    const links = await RelativeLink.findAll({ where: { relativeId: userId } });

    const memberships = standings.map((standing) => {
      const { name, municipality } = found(services.find(({ id }) => id === standing.serviceId));
      const here = ({ serviceId }: { serviceId: string }) => serviceId === standing.serviceId;
      const compare = alphabetical(standing.language);
      return {
        ...standing,
        serviceName: name,
        municipality,
        departments: departments.filter(here).sort((a, b) => compare(a.name, b.name)),
        departmentIds: ownDepartments.filter(here).map(({ departmentId }) => departmentId),
        linkedCitizenIds: links.filter(here).map(({ citizenId }) => citizenId),
      };
    });
    return {
      user: { ...user, email: account?.email ?? null },
      memberships,
      preferences: await preferencesOf(userId),
    };
  },
};
