import { LIMITS, type api, type ArchiveVisibility, type Role } from '@dagsro/contract';
import { literal, type FindAttributeOptions } from 'sequelize';
import { nextVersion, pageBySequence } from '../database/rows';
import { ArchiveFile, RelativeLink, StoredFile } from '../models';
import { invalid, Refusal } from '../refusal';
import type { Controller } from '../routes/controller';
import { createFromInput } from '../services/createFromInput';
import { requireMembers } from '../services/people';
import { getReaderRoles } from '../services/visibility';
import { announce } from '../sockets/announce';

const REPLY_ATTRIBUTES: FindAttributeOptions = {
  include: [
    [literal('(SELECT display_name FROM users WHERE id = "ArchiveFile".owner_user_id)'), 'ownerName'],
  ],
};

function validateVisibility(ownerUserId: string | null, visibility: ArchiveVisibility): void {
  if (ownerUserId === null && visibility === 'private') throw invalid({ visibility: 'invalid' });
}

async function getDefaultTitle(path: string): Promise<string> {
  const storedFile = await StoredFile.findByPk(path);
  if (!storedFile) throw invalid({ path: 'noSuchFile' });
  if (!storedFile.name) throw invalid({ title: 'required' });
  return Array.from(storedFile.name).slice(0, LIMITS.titleLength).join('');
}

/** Announces to those who can read `file`, or could under `previousVisibility`. */
async function announceFile(file: ArchiveFile, previousVisibility = file.visibility): Promise<void> {
  const { id, serviceId, ownerUserId, uploaderId } = file;
  const visibilities = [file.visibility, previousVisibility];
  if (!ownerUserId) return announce('archive', [id], { serviceId, roles: getReaderRoles(...visibilities) });

  const roles: Role[] = visibilities.every((visibility) => visibility === 'private') ? [] : ['staff'];
  const userIds = [ownerUserId, uploaderId];
  if (visibilities.includes('relatives')) {
    const links = await RelativeLink.findAll({ where: { serviceId, citizenId: ownerUserId } });
    userIds.push(...links.map(({ relativeId }) => relativeId));
  }
  announce('archive', [id], { serviceId, roles, userIds });
}

export const archive: Controller<typeof api.archive> = {
  list: ({ serviceId, ownerUserId, ...paging }) =>
    pageBySequence(ArchiveFile, paging, {
      where: { serviceId, ...(ownerUserId && { ownerUserId }) },
      attributes: REPLY_ATTRIBUTES,
    }),

  async get({ id }, access) {
    const [file] = await access.load(ArchiveFile, id);
    return file.reload({ attributes: REPLY_ATTRIBUTES });
  },

  async create(input, access) {
    const { serviceId, ownerUserId, path, visibility = ownerUserId ? 'private' : 'members' } = input;
    const uploaderId = access.caller.userId;
    if (ownerUserId !== uploaderId) {
      if (access.to(serviceId).role !== 'staff') throw new Refusal('FORBIDDEN');
      await requireMembers(serviceId, ['citizen'], { ownerUserId });
    }
    validateVisibility(ownerUserId, visibility);

    const file = await createFromInput(ArchiveFile, input, async () => {
      const title = input.title ?? (await getDefaultTitle(path));
      return ArchiveFile.create({ ...input, title, visibility, uploaderId });
    });
    await announceFile(file);
    return file.reload({ attributes: REPLY_ATTRIBUTES });
  },

  async update({ id, version, ...fields }, access) {
    const [file] = await access.lock(ArchiveFile, id);
    validateVisibility(file.ownerUserId, fields.visibility);
    const previousVisibility = file.visibility;
    await file.update({ ...fields, version: nextVersion(file, version) });
    await announceFile(file, previousVisibility);
    return file.reload({ attributes: REPLY_ATTRIBUTES });
  },

  async remove({ id }, access) {
    const [file] = await access.lock(ArchiveFile, id);
    await file.destroy();
    await announceFile(file);
  },
};
