import { addHome } from '../support/home';

/** Everyone that the access tests try, around one citizen of one service. */
export const EVERYONE = [
  'citizen',
  'otherCitizen',
  'staff', // assigned to the citizen
  'admin', // not assigned to the citizen
  'relative',
  'otherRelative', // the other citizen's
  'staffAndRelative', // the citizen's relative, and staff of another service
  'otherStaff', // of another service only
  'nobody',
];

export const STAFF = ['staff', 'admin'];
export const MEMBERS = ['citizen', 'otherCitizen', ...STAFF];
export const FAMILY = ['relative', 'staffAndRelative'];
export const WHOLE_SERVICE = [...MEMBERS, ...FAMILY, 'otherRelative'];
export const SIGNED_IN = [...WHOLE_SERVICE, 'otherStaff'];

export async function assembleCast(server) {
  const home = await addHome(server);
  const { service, citizen } = home;
  const otherService = await server.addService({ name: 'Harbour Workshop' });
  const department = await service.addDepartment('Ground floor');
  const otherCitizen = await service.add('citizen', { departmentIds: [department.id] });
  const staffAndRelative = await otherService.add('staff', { isAdmin: true });
  await service.admit(staffAndRelative, 'relative', { citizens: [citizen] });
  return {
    ...home,
    server,
    otherService,
    department,
    otherCitizen,
    staffAndRelative,
    staff: await service.add('staff', { citizens: [citizen] }),
    admin: await service.add('staff', { isAdmin: true }),
    relative: await service.add('relative', { citizens: [citizen] }),
    otherRelative: await service.add('relative', { citizens: [otherCitizen] }),
    otherStaff: await otherService.add('staff', { isAdmin: true }),
    nobody: server.nobody,
  };
}
