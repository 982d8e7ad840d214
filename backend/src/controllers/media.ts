import type { api } from '@dagsro/contract';
import { StoredFile } from '../models';
import type { Controller } from '../routes/controller';
import { getUrlExpiry, signUrl } from '../services/files/signedUrls';

export const media: Controller<typeof api.media> = {
  async signUrls({ paths }, { caller: { signInId } }) {
    const files = await StoredFile.findAll({ where: { path: paths }, attributes: ['path'], raw: true });
    const items = files.map(({ path }) => ({
      path,
      url: signUrl(path, 'full', signInId),
      thumbnailUrl: path.startsWith('image/') ? signUrl(path, 'thumbnail', signInId) : null,
    }));
    return { items, expiresAt: getUrlExpiry() };
  },
};
