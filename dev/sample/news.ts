import { addDays, api, type NewsPost, type PictureKey } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { uploadIllustration } from './illustrations';
import { serviceIds, type PersonKey } from './people';
import type { SeedContext } from './seedContext';

interface SamplePost extends Pick<NewsPost, 'serviceId' | 'title' | 'bodyHtml' | 'visibility'> {
  daysAgo: number;
  author: PersonKey;
  picture?: PictureKey;
}

/** Oldest first. */
const POSTS: SamplePost[] = [
  {
    serviceId: serviceIds.home,
    daysAgo: 6,
    author: 'thomas',
    title: 'Our day at the zoo',
    visibility: 'relatives',
    picture: 'zoo',
    bodyHtml:
      '<p>Eight of us took the minibus to the zoo. The <strong>elephants</strong> were the favourite.</p>',
  },
  {
    serviceId: serviceIds.workshop,
    daysAgo: 4,
    author: 'karen',
    title: 'The new greenhouse is ready',
    visibility: 'relatives',
    picture: 'plants',
    bodyHtml: '<p>The garden team will start with:</p><ul><li>Tomatoes</li><li>Herbs for the café</li></ul>',
  },
  {
    serviceId: serviceIds.home,
    daysAgo: 3,
    author: 'ali',
    title: 'How to use the new washing machine',
    visibility: 'members',
    bodyHtml:
      '<ol><li>Put your clothes in</li><li>Close the door</li><li>Press the <strong>green</strong> button</li></ol>' +
      '<p>It adds the soap by itself. Ask us if you would like help the first time.</p>',
  },
  {
    serviceId: serviceIds.home,
    daysAgo: 1,
    author: 'hanne',
    title: 'Family and friends are invited to our house party',
    visibility: 'relatives',
    picture: 'party',
    bodyHtml:
      '<p>Birch House turns ten. We celebrate on the <strong>first Saturday of next month</strong>, from 14:00 to 17:00.</p>' +
      '<h2>What will happen</h2><ul><li>Coffee and cake</li><li>Music in the common room</li><li>A quiet room on the first floor</li></ul>' +
      '<h2>Are you coming?</h2><p>Please <a href="mailto:office@birch-house.example">write to the office</a> and say how many you will be.</p>',
  },
];

export async function seedNews({ world, people, today, runOnce, setPastTime }: SeedContext): Promise<void> {
  await runOnce('news', async () => {
    for (const { daysAgo, author, picture, ...post } of POSTS) {
      setPastTime(addDays(today, -daysAgo), '10:30');
      const imagePath = picture && (await uploadIllustration(world, people[author], picture));
      await people[author].call(api.news.create, { ...post, id: randomUUID(), imagePath });
    }
  });
}
