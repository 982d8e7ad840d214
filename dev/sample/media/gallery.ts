import { addDays, api, type ServiceVisibility } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { uploadFile, uploadSvg } from '../../support/uploadFile';
import { getSampleId, serviceIds } from '../people';
import type { SeedContext } from '../seedContext';
import { drawBeach, drawForest, drawGarden, drawParty } from './scenes';

interface SampleAlbum {
  service: keyof typeof serviceIds;
  title: string;
  visibility: ServiceVisibility;
  daysAgo: number;
  drawPhoto(variant: number): string;
  captions: string[];
}

const BEACH_ALBUM_TITLE = 'A day at the beach';
const MEMBERS_ONLY_CAPTION = 'A nap under the parasol';

const ALBUMS: SampleAlbum[] = [
  {
    service: 'workshop',
    title: 'Our flower beds',
    visibility: 'relatives',
    daysAgo: 30,
    drawPhoto: drawGarden,
    captions: ['The first bed', 'After watering', 'Ready for the market'],
  },
  {
    service: 'home',
    title: 'The garden',
    visibility: 'members',
    daysAgo: 24,
    drawPhoto: drawGarden,
    captions: ['By the terrace', 'Evening sun'],
  },
  {
    service: 'home',
    title: 'Forest walk',
    visibility: 'relatives',
    daysAgo: 16,
    drawPhoto: drawForest,
    captions: ['Setting off', 'The top of the hill', 'Where we had lunch', 'On the way home'],
  },
  {
    service: 'home',
    title: "Erik's birthday",
    visibility: 'members',
    daysAgo: 8,
    drawPhoto: drawParty,
    captions: ['Balloons are up', 'Singing for Erik', 'The cake that Yasmin baked'],
  },
  {
    service: 'home',
    title: BEACH_ALBUM_TITLE,
    visibility: 'relatives',
    daysAgo: 2,
    drawPhoto: drawBeach,
    captions: ['We are here', 'Warm sand', MEMBERS_ONLY_CAPTION, 'Sunset', 'Jonas spotted a boat'],
  },
];

/** A four-second animation of `drawBeach`. */
export const readSampleVideo = () => readFile(new URL('sailing.mp4', import.meta.url));

export async function seedGallery({ world, people: { mette }, today, runOnce, setPastTime }: SeedContext) {
  await runOnce('gallery', async () => {
    for (const { service, title, visibility, daysAgo, drawPhoto, captions } of ALBUMS) {
      setPastTime(addDays(today, -daysAgo), '16:30');
      const albumId = getSampleId(title);
      await mette.call(api.gallery.createAlbum, {
        id: albumId,
        serviceId: serviceIds[service],
        title,
        visibility,
      });
      const paths = await Promise.all(captions.map((_, index) => uploadSvg(world, mette, drawPhoto(index))));
      for (const [index, path] of paths.entries()) {
        await mette.call(api.gallery.createItem, {
          id: randomUUID(),
          albumId,
          path,
          title: captions[index],
          visibility: captions[index] === MEMBERS_ONLY_CAPTION ? 'members' : null,
        });
      }
    }
    await mette.call(api.gallery.createItem, {
      id: randomUUID(),
      albumId: getSampleId(BEACH_ALBUM_TITLE),
      path: await uploadFile(world, mette, { content: await readSampleVideo(), name: 'sailing.mp4' }),
      title: 'The boat sails by',
    });
  });
}
