import type { api } from '@dagsro/contract';
import { nextVersion, pageBySequence } from '../database/rows';
import { NewsPost } from '../models';
import type { Controller } from '../routes/controller';
import { createFromInput } from '../services/createFromInput';
import { sanitizeNewsBody } from '../services/newsHtml';
import { getReaderRoles } from '../services/visibility';
import { announce } from '../sockets/announce';

/** Relatives get the event only for a post that is or was shared with them. */
function announcePost({ id, serviceId, visibility }: NewsPost, previousVisibility = visibility): void {
  announce('news', [id], { serviceId, roles: getReaderRoles(visibility, previousVisibility) });
}

export const news: Controller<typeof api.news> = {
  list: ({ serviceId, ...paging }) => pageBySequence(NewsPost, paging, { where: { serviceId } }),

  async get({ id }, access) {
    const [post] = await access.load(NewsPost, id);
    return post;
  },

  create(input, { caller }) {
    return createFromInput(NewsPost, input, async () => {
      const post = await NewsPost.create({
        ...input,
        bodyHtml: sanitizeNewsBody(input.bodyHtml),
        authorId: caller.userId,
        authorName: caller.displayName,
      });
      announcePost(post);
      return post;
    });
  },

  async update({ id, version, bodyHtml, ...fields }, access) {
    const [post] = await access.lock(NewsPost, id);
    const previousVisibility = post.visibility;
    await post.update({
      ...fields,
      bodyHtml: sanitizeNewsBody(bodyHtml),
      version: nextVersion(post, version),
    });
    announcePost(post, previousVisibility);
    return post;
  },

  async remove({ id }, access) {
    const [post] = await access.lock(NewsPost, id);
    await post.destroy();
    announcePost(post);
  },
};
