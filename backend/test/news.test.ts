import { api, LIMITS } from '@dagsro/contract';
import { describe, expect, test } from 'vitest';
import { buildPostInput, publishPost } from './support/community';
import { addHome, titlesOf } from './support/home';
import { listen } from './support/listen';
import { useServer } from './support/useServer';

const server = await useServer();

async function addHomeWithRelative() {
  const home = await addHome(server);
  return { ...home, relative: await home.service.add('relative', { citizens: [home.citizen] }) };
}

describe('bodyHtml', () => {
  test('keeps headings, bold, lists and links', async () => {
    const bodyHtml =
      '<h2>Plan</h2><p><strong>Bring</strong> food &amp; drink<br />at 12</p><ul><li>Cake</li></ul>' +
      '<ol><li value="1"><a href="https://example.org/?a=1&amp;b=2">Sign up</a></li></ol>';
    expect(await publishPost(await addHome(server), { bodyHtml })).toMatchObject({ bodyHtml });
  });

  test.for([
    ['a script', '<p>Hi<script>alert(1)</script></p>'],
    ['an event handler', '<p onclick="alert(1)">Hi</p>'],
    ['an inline style', '<p style="background:url(https://example.org/a)">Hi</p>'],
    ['a style sheet', '<style>@import "https://example.org/a";</style><p>Hi</p>'],
    ['an image', '<p>Hi<img src="https://example.org/a" onerror="alert(1)"></p>'],
    ['a frame', '<iframe src="https://example.org"></iframe><p>Hi</p>'],
    ['a redirect', '<meta http-equiv="refresh" content="0;url=https://example.org"><p>Hi</p>'],
    ['a form', '<form action="https://example.org"><p>Hi<input name="password"></p></form>'],
    ['an SVG', '<p>Hi<svg onload="alert(1)"></svg></p>'],
    ['a javascript: link', '<p><a href="javascript:alert(1)">Hi</a></p>'],
    ['an encoded javascript: link', '<p><a href=" &#106;ava\tscript:alert(1)">Hi</a></p>'],
    ['a data: link', '<p><a href="data:text/html,a">Hi</a></p>'],
    ['a relative link', '<p><a href="//example.org">Hi</a></p>'],
  ])('loses %s', async ([, bodyHtml]) => {
    const post = await publishPost(await addHome(server), { bodyHtml });
    expect(post.bodyHtml).toBe('<p>Hi</p>');
  });

  test('is sanitized in an edit', async () => {
    const home = await addHome(server);
    const edit = { ...(await publishPost(home)), bodyHtml: '<p>Hi<script>alert(1)</script></p>' };
    expect((await home.staff.call(api.news.update, edit)).bodyHtml).toBe('<p>Hi</p>');
  });

  test.for([
    ['has no text after sanitizing', '<p> <script>alert(1)</script></p>', 'required'],
    ['exceeds the limit', 'a'.repeat(LIMITS.newsBodyLength + 1), 'tooLong:50000'],
  ])('is refused when it %s', async ([, bodyHtml, expectedProblem]) => {
    const home = await addHome(server);
    const { body } = await home.staff.attempt(api.news.create, buildPostInput(home, { bodyHtml }));
    expect(body.fields).toEqual({ bodyHtml: expectedProblem });
  });
});

test('a relative gets only the posts shared with relatives', async () => {
  const home = await addHomeWithRelative();
  await publishPost(home, { title: 'House meeting' });
  await publishPost(home, { title: 'Open house', visibility: 'relatives' });
  const { items } = await home.relative.call(api.news.list, { serviceId: home.service.id });
  expect(titlesOf(items)).toEqual(['Open house']);
});

test('a relative gets an event when a post stops being shared, but none for a members post', async () => {
  const home = await addHomeWithRelative();
  const sharedPost = await publishPost(home, { visibility: 'relatives' });
  const listener = await listen(server, home.relative);
  await publishPost(home);
  await home.staff.call(api.news.update, { ...sharedPost, visibility: 'members' });
  await expect.poll(() => listener.heard('changed')).toMatchObject([{ topic: 'news', ids: [sharedPost.id] }]);
});

test('the feed is paged, newest first', async () => {
  const home = await addHome(server);
  for (const title of 'ABC') await publishPost(home, { title });
  const input = { serviceId: home.service.id, limit: 2 };
  const firstPage = await home.citizen.call(api.news.list, input);
  const secondPage = await home.citizen.call(api.news.list, { ...input, cursor: firstPage.next });
  expect([titlesOf(firstPage.items), titlesOf(secondPage.items)]).toEqual([['C', 'B'], ['A']]);
});

test('an edit from an old version is refused', async () => {
  const home = await addHome(server);
  const post = await publishPost(home);
  await home.staff.call(api.news.update, post);
  expect((await home.staff.attempt(api.news.update, post)).body.code).toBe('STALE');
});
