// Makes services and people on a running server, for the sample data and the tests. All else goes through the API.
import { TOOLS, type Role } from '@dagsro/contract';
import { hash } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';
import type { CreationAttributes } from 'sequelize';
import { asSystem, beginWork } from '../../backend/src/database/work';
import * as models from '../../backend/src/models';
import type { Runtime } from '../../backend/src/runtime';
import { startSignIn } from '../../backend/src/services/signIns';
import { apiClient, type ApiClient } from './apiClient';

/** Someone who is signed in. */
export interface Actor extends ApiClient {
  id: string;
  name: string;
  email: string | null;
  password: string;
  token: string;
  signInId: string;
}

export interface PersonOptions {
  id?: string;
  name?: string;
  /** Null for a citizen without an account. */
  email?: string | null;
  mustChangePassword?: boolean;
}

export interface MemberOptions {
  isAdmin?: boolean;
  jobTitle?: string;
  endsAt?: Date;
  departmentIds?: string[];
  /** A relative's citizens, or those that a staff member is assigned to. */
  citizens?: { id: string }[];
}

export type World = ReturnType<typeof openWorld>;

export function openWorld({ runtime, port }: { runtime: Runtime; port: number }, password: string) {
  const url = `http://127.0.0.1:${port}`;
  const passwordHash = hash(password);
  const system = <Result>(run: () => Promise<Result>) => beginWork(runtime, null, () => asSystem(run));

  async function signIn(id: string): Promise<Actor> {
    return system(async () => {
      const { displayName: name } = await models.User.findByPk(id, { rejectOnEmpty: true });
      const email = (await models.Account.findByPk(id))?.email ?? null;
      const { token, signInId } = await startSignIn(id);
      return { id, name, email, password, token, signInId, ...apiClient(url, token) };
    });
  }

  async function addPerson(options: PersonOptions = {}): Promise<Actor> {
    const {
      id = randomUUID(),
      name = 'Kim Holm',
      email = `${id}@people.example`,
      mustChangePassword,
    } = options;
    await system(async () => {
      await models.User.create({ id, displayName: name });
      if (!email) return;
      await models.Account.create({ userId: id, email, mustChangePassword });
      await models.Credential.create({ userId: id, passwordHash: await passwordHash });
    });
    return signIn(id);
  }

  async function admit(
    serviceId: string,
    userId: string,
    role: Role,
    options: MemberOptions = {},
  ): Promise<void> {
    const { isAdmin, jobTitle, endsAt, departmentIds = [], citizens = [] } = options;
    await system(async () => {
      await models.Membership.create({ serviceId, userId, role, isAdmin, jobTitle, endsAt });
      await models.MemberDepartment.bulkCreate(
        departmentIds.map((departmentId) => ({ serviceId, userId, departmentId })),
      );
      for (const { id: citizenId } of citizens) {
        if (role === 'relative')
          await models.RelativeLink.create({ serviceId, citizenId, relativeId: userId });
        else await models.StaffAssignment.create({ serviceId, citizenId, staffId: userId });
      }
    });
  }

  async function addService(options: Partial<CreationAttributes<models.Service>> = {}) {
    const defaults = {
      name: 'Elm House',
      municipality: 'Nordby',
      timeZone: 'Europe/Copenhagen',
      language: 'da' as const,
    };
    const { id, name, timeZone } = await system(() =>
      models.Service.create({ ...defaults, enabledTools: [...TOOLS], ...options }),
    );
    return {
      id,
      name,
      timeZone,
      addDepartment: (name: string, departmentId?: string) =>
        system(() => models.Department.create({ id: departmentId, serviceId: id, name })),
      /** Gives someone who exists a membership here. */
      admit: (person: { id: string }, role: Role, options?: MemberOptions) =>
        admit(id, person.id, role, options),
      async add(role: Role, options: PersonOptions & MemberOptions = {}): Promise<Actor> {
        const person = await addPerson(options);
        await admit(id, person.id, role, options);
        return person;
      },
    };
  }

  return { url, system, signIn, addPerson, addService, nobody: apiClient(url) };
}
