import { addDays, api, type PictureKey } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { uploadIllustration } from './illustrations';
import { getSampleId, serviceIds, type PersonKey } from './people';
import type { SeedContext } from './seedContext';

type SampleMessage = [daysAgo: number, time: string, sender: PersonKey, body: string, picture?: PictureKey];

interface SampleGroup {
  name: string;
  serviceId: string;
  members: PersonKey[];
  messages: SampleMessage[];
}

const COMMUNITY_GROUPS: SampleGroup[] = [
  {
    name: 'Film club',
    serviceId: serviceIds.home,
    members: ['jonas', 'lone', 'soren', 'yasmin', 'bo', 'mette', 'ali'],
    messages: [
      [2, '16:05', 'ali', 'What shall we watch at the next film night?'],
      [2, '16:12', 'jonas', 'Something with dogs'],
      [2, '16:40', 'yasmin', 'Yes! But nothing scary'],
      [1, '18:30', 'mette', 'A dog film it is. I will bring the popcorn.', 'cinema'],
      [1, '18:34', 'bo', 'Save me a seat on the sofa'],
    ],
  },
  {
    name: 'Ground floor',
    serviceId: serviceIds.home,
    members: ['jonas', 'lone', 'soren', 'mette', 'ali'],
    messages: [
      [3, '19:10', 'soren', 'Has anyone seen my blue cap?'],
      [3, '19:25', 'jonas', 'It is on the hook by the laundry room'],
      [3, '19:27', 'soren', 'Found it. Thank you!'],
    ],
  },
  {
    name: 'Walking group',
    serviceId: serviceIds.home,
    members: ['erik', 'aase', 'freja', 'thomas'],
    messages: [[4, '14:20', 'thomas', 'Five kilometres today. Well done, everyone!', 'forest']],
  },
  {
    name: 'Kitchen team',
    serviceId: serviceIds.workshop,
    members: ['jonas', 'yasmin', 'oscar', 'ida', 'karen', 'mette'],
    messages: [
      [1, '13:15', 'karen', 'The café sold every loaf you baked.', 'bread'],
      [1, '13:40', 'oscar', 'Can we try cinnamon rolls next?'],
    ],
  },
];

const FAMILY_CHATS: { citizen: PersonKey; messages: SampleMessage[] }[] = [
  {
    citizen: 'jonas',
    messages: [
      [2, '17:00', 'grete', 'Hello Jonas. How was your day at the workshop?'],
      [2, '17:20', 'jonas', 'Good. I made a cake', 'cake'],
      [1, '09:10', 'mette', 'Jonas has saved a piece in the freezer for your next visit.'],
    ],
  },
  { citizen: 'lone', messages: [[1, '19:00', 'peter', 'Sleep well, Lone. The dog says hello.', 'dog']] },
];

async function sendMessages(
  { world, people, today, setPastTime }: SeedContext,
  groupId: string,
  messages: SampleMessage[],
): Promise<void> {
  for (const [daysAgo, time, senderKey, body, picture] of messages) {
    const sender = people[senderKey];
    setPastTime(addDays(today, -daysAgo), time);
    const mediaPath = picture && (await uploadIllustration(world, sender, picture));
    const { sequence } = await sender.call(api.groups.sendMessage, {
      id: randomUUID(),
      groupId,
      body,
      mediaPath,
    });
    await sender.call(api.groups.markRead, { groupId, through: sequence });
  }
}

export async function seedGroups(context: SeedContext): Promise<void> {
  const { people, runOnce } = context;
  await runOnce('community groups', async () => {
    for (const { name, serviceId, members, messages } of COMMUNITY_GROUPS) {
      const id = randomUUID();
      await people.mette.call(api.groups.create, {
        id,
        serviceId,
        name,
        memberIds: members.map(getSampleId),
      });
      await sendMessages(context, id, messages);
    }
  });
  await runOnce('relatives groups', async () => {
    for (const { citizen, messages } of FAMILY_CHATS) {
      const { items } = await people[citizen].call(api.groups.list, {
        serviceId: serviceIds.home,
        kind: 'relatives',
      });
      for (const group of items) await sendMessages(context, group.id, messages);
    }
  });
}
