import { addDays, api, type ArchiveVisibility } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { uploadFile, uploadSvg } from '../../support/uploadFile';
import type { Actor } from '../../support/world';
import { serviceIds } from '../people';
import type { SeedContext } from '../seedContext';
import { readSampleVideo } from './gallery';
import { createPdf } from './pdf';
import { drawForest, drawGarden } from './scenes';

const DOCUMENTS = {
  'Welcome to Birch House': [
    'Visitors are welcome every day until 21:00.',
    'Tell the kitchen by noon if you stay for dinner.',
    'There is parking behind the house.',
  ],
  'If the fire alarm rings': ['1. Leave your things.', '2. Walk to the flagpole.', '3. Wait for the staff.'],
  'Safety in the workshop': [
    'Wear closed shoes.',
    'Wash your hands before you cook.',
    'Ask before you use a machine.',
  ],
  'Packing list for the weekend': [
    'Toothbrush',
    'Two sets of clothes',
    'Headphones and charger',
    'Rain jacket',
  ],
  'My goals': ['I take the bus to the workshop by myself.', 'I cook dinner once a week.'],
};

interface SampleFile {
  title: string;
  path: string;
  owner: Actor | null;
  visibility: ArchiveVisibility;
  uploader?: Actor;
  serviceId?: string;
}

export async function seedArchive({ world, people, today, runOnce, setPastTime }: SeedContext) {
  const { mette, jonas, lone } = people;

  async function uploadDocument(title: keyof typeof DOCUMENTS) {
    const content = createPdf(title, DOCUMENTS[title]);
    return { title, path: await uploadFile(world, mette, { content, name: `${title}.pdf` }) };
  }

  await runOnce('archive', async () => {
    const videoPath = await uploadFile(world, jonas, {
      content: await readSampleVideo(),
      name: 'sailing.mp4',
    });
    const files: SampleFile[] = [
      {
        ...(await uploadDocument('Safety in the workshop')),
        owner: null,
        visibility: 'members',
        serviceId: serviceIds.workshop,
      },
      { ...(await uploadDocument('Welcome to Birch House')), owner: null, visibility: 'relatives' },
      { ...(await uploadDocument('If the fire alarm rings')), owner: null, visibility: 'members' },
      { ...(await uploadDocument('My goals')), owner: jonas, visibility: 'members' },
      {
        title: 'My flowers',
        path: await uploadSvg(world, mette, drawGarden(4)),
        owner: lone,
        visibility: 'relatives',
      },
      { title: 'My boat film', path: videoPath, owner: jonas, uploader: jonas, visibility: 'private' },
      {
        title: 'My painting',
        path: await uploadSvg(world, mette, drawForest(5)),
        owner: jonas,
        visibility: 'relatives',
      },
      { ...(await uploadDocument('Packing list for the weekend')), owner: jonas, visibility: 'relatives' },
    ];
    for (const [
      index,
      { owner, uploader = mette, serviceId = serviceIds.home, ...fields },
    ] of files.entries()) {
      setPastTime(addDays(today, index - files.length), '14:15');
      await uploader.call(api.archive.create, {
        ...fields,
        id: randomUUID(),
        serviceId,
        ownerUserId: owner?.id ?? null,
      });
    }
  });
}
