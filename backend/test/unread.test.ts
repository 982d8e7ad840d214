import { api } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { Service } from '../src/models';
import { addHomeWithGroup, getUnreadCounts, publishPost, sendMessage } from './support/community';
import { addAlbum, addAlbumItem, addArchiveFile } from './support/files';
import { addHome } from './support/home';
import { useServer } from './support/useServer';

const server = await useServer();

describe('groups', () => {
  test('deleting one of two unread messages leaves a count of 1', async () => {
    const { staff, citizen, groupId } = await addHomeWithGroup(server);
    const { id } = await sendMessage(staff, groupId, 'First');
    await sendMessage(staff, groupId, 'Second');
    await staff.call(api.groups.removeMessage, { id });
    expect(await getUnreadCounts(citizen)).toEqual({ groups: 1 });
  });

  test("the caller's own messages do not count", async () => {
    const { staff, groupId } = await addHomeWithGroup(server);
    await sendMessage(staff, groupId, 'Hello');
    expect(await getUnreadCounts(staff)).toEqual({});
  });

  test('staff have no count for a group that they only moderate', async () => {
    const { service, citizen, groupId } = await addHomeWithGroup(server);
    await sendMessage(citizen, groupId, 'Hello');
    expect(await getUnreadCounts(await service.add('staff'))).toEqual({});
  });

  test('a read marker never moves backwards', async () => {
    const { staff, citizen, groupId } = await addHomeWithGroup(server);
    for (const body of 'abc') await sendMessage(staff, groupId, body);
    await citizen.call(api.groups.markRead, { groupId, through: 2 });
    await citizen.call(api.groups.markRead, { groupId, through: 1 });
    expect(await getUnreadCounts(citizen)).toEqual({ groups: 1 });
  });

  test('a read marker cannot cover future messages', async () => {
    const { staff, citizen, groupId } = await addHomeWithGroup(server);
    await citizen.call(api.groups.markRead, { groupId, through: Number.MAX_SAFE_INTEGER });
    await sendMessage(staff, groupId, 'Hello');
    expect(await getUnreadCounts(citizen)).toEqual({ groups: 1 });
  });
});

describe('news', () => {
  test("a members post leaves a relative's count unchanged", async () => {
    const home = await addHome(server);
    const relative = await home.service.add('relative', { citizens: [home.citizen] });
    await publishPost(home, { visibility: 'relatives' });
    await publishPost(home);
    expect(await getUnreadCounts(relative)).toEqual({ news: 1 });
  });

  test('a post published after the counts were fetched stays unread', async () => {
    const home = await addHome(server);
    await publishPost(home);
    const [{ serviceId, tool, latestSequence }] = (await home.citizen.call(api.unread.list)).items;
    await publishPost(home);
    await home.citizen.call(api.unread.markRead, { serviceId, tool, through: latestSequence });
    expect(await getUnreadCounts(home.citizen)).toEqual({ news: 1 });
  });

  test('a read marker cannot cover future posts', async () => {
    const home = await addHome(server);
    await home.citizen.call(api.unread.markRead, {
      serviceId: home.service.id,
      tool: 'news',
      through: 1_000_000,
    });
    await publishPost(home);
    expect(await getUnreadCounts(home.citizen)).toEqual({ news: 1 });
  });

  test('a disabled tool has no count', async () => {
    const home = await addHome(server);
    await publishPost(home);
    await server.system(() => Service.update({ enabledTools: [] }, { where: { id: home.service.id } }));
    expect(await getUnreadCounts(home.citizen)).toEqual({});
  });
});

describe('files', () => {
  test("a relative's gallery count covers only shared albums", async () => {
    const home = { ...(await addHome(server)), server };
    const relative = await home.service.add('relative', { citizens: [home.citizen] });
    await addAlbumItem(home, await addAlbum(home, { visibility: 'relatives' }));
    await addAlbumItem(home, await addAlbum(home, { visibility: 'members' }));
    expect(await getUnreadCounts(relative)).toEqual({ gallery: 1 });
  });

  test("an archive file counts only for its owner's family", async () => {
    const home = { ...(await addHome(server)), server };
    const relative = await home.service.add('relative', { citizens: [home.citizen] });
    const otherRelative = await home.service.add('relative', {
      citizens: [await home.service.add('citizen')],
    });
    await addArchiveFile(home, home.staff, { ownerUserId: home.citizen.id, visibility: 'relatives' });
    expect(await getUnreadCounts(relative)).toEqual({ archive: 1 });
    expect(await getUnreadCounts(otherRelative)).toEqual({});
  });
});
