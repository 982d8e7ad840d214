// The sample services and their people. All of them are invented.
import { WEEKDAYS, type Role } from '@dagsro/contract';
import { createHash } from 'node:crypto';
import type { Actor, World } from '../support/world';

export const SAMPLE_PASSWORD = 'dagsro-sample';
export const SAMPLE_ZONE = 'Europe/Copenhagen';
export const WORKDAYS = WEEKDAYS.slice(0, 5);

/** A deterministic UUID for `name`, so that a later seed run can refer to rows from an earlier one. */
export function getSampleId(name: string): string {
  return createHash('md5')
    .update(name)
    .digest('hex')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

const SERVICES = {
  home: {
    name: 'Birch House',
    departments: { ground: 'Ground floor', first: 'First floor', flats: 'Training flats' },
  },
  workshop: { name: 'Harbour Workshop', departments: { kitchen: 'Kitchen team', garden: 'Garden team' } },
  school: { name: 'Meadow School', departments: {} },
};
type ServiceKey = keyof typeof SERVICES;
/** The services that have content. */
export type SampleService = Exclude<ServiceKey, 'school'>;
export type DepartmentKey = 'ground' | 'first' | 'flats' | 'kitchen' | 'garden';

export const serviceIds = {
  home: getSampleId('home'),
  workshop: getSampleId('workshop'),
  school: getSampleId('school'),
};

interface SamplePerson extends Partial<Record<ServiceKey, DepartmentKey[]>> {
  name: string;
  role: Role;
  jobTitle?: string;
  isAdmin?: boolean;
  mustChangePassword?: boolean;
  noEmail?: boolean;
  /** Keys of a relative's linked citizens, or of a staff member's assigned citizens. */
  citizens?: string[];
  /** Printed beside the login at start-up. Logins without it are not listed. */
  loginDescription?: string;
}

const PEOPLE = {
  jonas: {
    name: 'Jonas Lind',
    role: 'citizen',
    home: ['ground'],
    workshop: ['kitchen'],
    loginDescription: 'citizen in both services',
  },
  lone: {
    name: 'Lone Madsen',
    role: 'citizen',
    home: ['ground'],
    workshop: ['garden'],
    loginDescription: 'citizen who sees one thing at a time',
  },
  soren: { name: 'Søren Vang', role: 'citizen', home: ['ground'] },
  erik: { name: 'Erik Dam', role: 'citizen', home: ['first'], noEmail: true },
  aase: { name: 'Åse Friis', role: 'citizen', home: ['first'], noEmail: true },
  yasmin: { name: 'Yasmin Aziz', role: 'citizen', home: ['first'], workshop: ['kitchen'] },
  bo: { name: 'Bo Kjær', role: 'citizen', home: ['flats'] },
  freja: { name: 'Freja Toft', role: 'citizen', home: ['flats'], workshop: ['garden'] },
  oscar: { name: 'Oscar Ravn', role: 'citizen', workshop: ['kitchen'] },
  ida: { name: 'Ida Winther', role: 'citizen', workshop: ['kitchen'], noEmail: true },
  malik: { name: 'Malik Olsen', role: 'citizen', workshop: ['garden'] },
  nanna: { name: 'Nanna Bech', role: 'citizen', workshop: ['garden'] },
  mette: {
    name: 'Mette Holm',
    role: 'staff',
    jobTitle: 'Social educator',
    home: ['ground'],
    workshop: ['kitchen'],
    citizens: ['jonas'],
    loginDescription: 'staff in both services',
  },
  ali: {
    name: 'Ali Karim',
    role: 'staff',
    jobTitle: 'Care assistant',
    home: ['ground', 'flats'],
    workshop: ['garden'],
    citizens: ['lone'],
    loginDescription: 'her colleague in both',
  },
  sofie: {
    name: 'Sofie Berg',
    role: 'staff',
    jobTitle: 'Night staff',
    home: [],
    loginDescription: 'night staff',
  },
  thomas: {
    name: 'Thomas Nørgaard',
    role: 'staff',
    jobTitle: 'Social educator',
    home: ['first'],
    citizens: ['erik', 'aase'],
  },
  karen: { name: 'Karen Juhl', role: 'staff', jobTitle: 'Workshop leader', workshop: ['kitchen', 'garden'] },
  hanne: {
    name: 'Hanne Krog',
    role: 'staff',
    jobTitle: 'Manager',
    isAdmin: true,
    home: [],
    workshop: [],
    loginDescription: 'admin of both services',
  },
  viktor: {
    name: 'Viktor Lund',
    role: 'staff',
    jobTitle: 'Substitute',
    mustChangePassword: true,
    home: ['first'],
    loginDescription: 'must change his password',
  },
  grete: {
    name: 'Grete Lind',
    role: 'relative',
    home: [],
    citizens: ['jonas'],
    loginDescription: "relative, Jonas's mother",
  },
  peter: { name: 'Peter Madsen', role: 'relative', home: [], workshop: [], citizens: ['lone'] },
  birgit: {
    name: 'Birgit Storm',
    role: 'staff',
    jobTitle: 'Head teacher',
    isAdmin: true,
    school: [],
    loginDescription: 'admin of an empty service',
  },
} satisfies Record<string, SamplePerson>;

export type PersonKey = keyof typeof PEOPLE;
const PEOPLE_ENTRIES = Object.entries<SamplePerson>(PEOPLE);
const getSampleEmail = (key: string) => `${key}@dagsro.example`;

export async function seedPeople(world: World): Promise<void> {
  for (const [key, { name, noEmail, mustChangePassword }] of PEOPLE_ENTRIES) {
    await world.addPerson({
      id: getSampleId(key),
      name,
      mustChangePassword,
      email: noEmail ? null : getSampleEmail(key),
    });
  }
  for (const [serviceKey, { name, departments }] of Object.entries(SERVICES)) {
    const service = await world.addService({
      id: getSampleId(serviceKey),
      name,
      timeZone: SAMPLE_ZONE,
      language: 'en',
    });
    for (const [key, department] of Object.entries(departments))
      await service.addDepartment(department, getSampleId(key));
    for (const [key, person] of PEOPLE_ENTRIES) {
      const departmentIds = person[serviceKey as ServiceKey]?.map(getSampleId);
      const citizens = person.citizens?.map((citizen) => ({ id: getSampleId(citizen) }));
      if (departmentIds)
        await service.admit({ id: getSampleId(key) }, person.role, { ...person, departmentIds, citizens });
    }
  }
}

export async function signInAllPeople(world: World): Promise<Record<PersonKey, Actor>> {
  const actors = await Promise.all(
    PEOPLE_ENTRIES.map(async ([key]) => [key, await world.signIn(getSampleId(key))]),
  );
  return Object.fromEntries(actors);
}

export function describeLogins(): string {
  const lines = PEOPLE_ENTRIES.flatMap(([key, { loginDescription }]) =>
    loginDescription ? `  ${getSampleEmail(key).padEnd(24)}${loginDescription}` : [],
  );
  return [`Sample logins, all with the password ${SAMPLE_PASSWORD}`, ...lines].join('\n');
}
