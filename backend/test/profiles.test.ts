import { api } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { uploadFile } from '../../dev/support/uploadFile';
import { assembleCast } from './access/cast';
import { getNames } from './support/administration';
import { addHome } from './support/home';
import { useServer } from './support/useServer';

const server = await useServer();

const getProfile = (viewer, service, member) =>
  viewer.call(api.profiles.get, { serviceId: service.id, userId: member.id });

async function updateProfile(editor, service, member, changes) {
  const profile = await getProfile(editor, service, member);
  return editor.attempt(api.profiles.update, {
    ...profile,
    serviceId: service.id,
    userId: member.id,
    ...changes,
  });
}

describe.for([
  ['profiles', api.profiles.list],
  ['members', api.members.list],
  ['people', api.profiles.people],
])('the list of %s', ([, endpoint]) => {
  /** Creates a Danish service with an admin for each of `names`, and returns a function that lists them. */
  async function createListing(names) {
    const service = await server.addService({ language: 'da' });
    const [admin] = await Promise.all(names.map((name) => service.add('staff', { name, isAdmin: true })));
    return (input) => admin.call(endpoint, { serviceId: service.id, ...input });
  }

  test('is in Danish alphabetical order across pages', async () => {
    const listPage = await createListing(['Åse', 'Zara', 'Aage', 'Øjvind', 'bo', 'Ægir', 'Anna']);
    const firstPage = await listPage({ limit: 4 });
    const secondPage = await listPage({ limit: 4, cursor: firstPage.next });
    expect(getNames([...firstPage.items, ...secondPage.items])).toEqual([
      'Anna',
      'bo',
      'Zara',
      'Ægir',
      'Øjvind',
      'Aage',
      'Åse',
    ]);
  });

  test.for(['søren', 'SØREN', 'soren', ' vang  Soeren '])('finds Søren Vang by "%s"', async (search) => {
    const listPage = await createListing(['Søren Vang', 'Sofie Berg']);
    expect(getNames((await listPage({ search })).items)).toEqual(['Søren Vang']);
  });

  test('treats % in a search as a literal', async () => {
    const listPage = await createListing(['Søren Vang', 'Bo 100%']);
    expect(getNames((await listPage({ search: '%' })).items)).toEqual(['Bo 100%']);
  });
});

describe('the cached sort order', () => {
  async function listNames({ staff, service }) {
    return getNames((await staff.call(api.profiles.list, { serviceId: service.id })).items);
  }

  test('includes a member who joined after the last request', async () => {
    const home = await addHome(server);
    await listNames(home);
    await home.service.add('citizen', { name: 'Lone Madsen' });
    expect(await listNames(home)).toEqual(['Jonas Lind', 'Lone Madsen', 'Mette Holm']);
  });

  test('follows a rename made in another service', async () => {
    const home = await addHome(server);
    const otherHome = await addHome(server);
    await otherHome.service.admit(home.citizen, 'citizen');
    await listNames(home);
    await updateProfile(otherHome.staff, otherHome.service, home.citizen, { displayName: 'Tobias Lind' });
    expect(await listNames(home)).toEqual(['Mette Holm', 'Tobias Lind']);
  });
});

describe('visibility', () => {
  async function listIds(cast, viewer, role) {
    const { items } = await viewer.call(api.profiles.list, { serviceId: cast.service.id, role });
    return items.map(({ id }) => id).sort();
  }

  test('a relative sees no citizen but their own', async () => {
    const cast = await assembleCast(server);
    expect(await listIds(cast, cast.relative, 'citizen')).toEqual([cast.citizen.id]);
  });

  test("a relative does not see their citizen's other relatives", async () => {
    const cast = await assembleCast(server);
    const { relatives } = await getProfile(cast.relative, cast.service, cast.citizen);
    expect(relatives).toMatchObject([{ id: cast.relative.id }]);
  });

  test('a citizen sees no relatives but their own', async () => {
    const cast = await assembleCast(server);
    expect(await listIds(cast, cast.otherCitizen, 'relative')).toEqual([cast.otherRelative.id]);
  });

  test.for([
    ['citizen', true],
    ['admin', true],
    ['staff', false],
    ['otherCitizen', false],
    ['relative', false],
    ['staffAndRelative', false],
  ])("a citizen's email address is visible to %s: %s", async ([viewerName, isVisible]) => {
    const cast = await assembleCast(server);
    const { email } = await getProfile(cast[viewerName], cast.service, cast.citizen);
    expect(email).toBe(isVisible ? cast.citizen.email : null);
  });

  test.for([
    ['an admin', { isAdmin: true }, null, true],
    ['assigned staff', { isAssigned: true }, null, true],
    ['other staff', {}, null, false],
    ['an admin, if the citizen has a password', { isAdmin: true }, undefined, false],
  ])('canManageDevices for %s', async ([, { isAdmin, isAssigned }, email, expected]) => {
    const service = await server.addService();
    const citizen = await service.add('citizen', { email });
    const staff = await service.add('staff', { isAdmin, citizens: isAssigned ? [citizen] : [] });
    expect((await getProfile(staff, service, citizen)).canManageDevices).toBe(expected);
  });
});

describe('editing', () => {
  test('a citizen changes their own photo and text', async () => {
    const { service, citizen, staff } = await addHome(server);
    const changes = { photoPath: await uploadFile(server, citizen), about: 'I like trains' };
    await updateProfile(citizen, service, citizen, changes);
    expect(await getProfile(staff, service, citizen)).toMatchObject(changes);
  });

  test("staff correct a citizen's name", async () => {
    const { service, citizen, staff } = await addHome(server);
    await updateProfile(staff, service, citizen, { displayName: 'Jonas Lindt' });
    expect((await citizen.call(api.auth.me)).user.displayName).toBe('Jonas Lindt');
  });

  test('a citizen cannot change their own name', async () => {
    const { service, citizen } = await addHome(server);
    const { body } = await updateProfile(citizen, service, citizen, { displayName: 'Mette Holm' });
    expect(body.fields).toEqual({ displayName: 'staffOnly' });
  });

  test('a citizen cannot change their own name in a service where they are a relative', async () => {
    const { citizen } = await addHome(server);
    const otherHome = await addHome(server);
    await otherHome.service.admit(citizen, 'relative', { citizens: [otherHome.citizen] });
    const { body } = await updateProfile(citizen, otherHome.service, citizen, { displayName: 'Mette Holm' });
    expect(body.fields).toEqual({ displayName: 'staffOnly' });
  });

  test("an admin cannot edit a colleague's profile", async () => {
    const { service, staff } = await addHome(server);
    const admin = await service.add('staff', { isAdmin: true });
    expect((await updateProfile(admin, service, staff, { about: 'New text' })).status).toBe(403);
  });

  test("someone else's upload is refused as a photo", async () => {
    const { service, citizen, staff } = await addHome(server);
    const { body } = await updateProfile(citizen, service, citizen, {
      photoPath: await uploadFile(server, staff),
    });
    expect(body.fields).toEqual({ photoPath: 'noSuchFile' });
  });

  test('an edit from an old version is refused', async () => {
    const { service, citizen, staff } = await addHome(server);
    const { version } = await getProfile(staff, service, citizen);
    await updateProfile(citizen, service, citizen, { about: 'I like trains' });
    const { body } = await updateProfile(staff, service, citizen, { version, about: 'Likes buses' });
    expect(body.code).toBe('STALE');
  });
});
