import { User } from '../../backend/src/models';
import { uploadSvg } from '../support/uploadFile';
import { drawFace, type Face } from './drawFace';
import { getSampleId, type PersonKey } from './people';
import type { SeedContext } from './seedContext';

const PROFILES: Record<PersonKey, { about: string; face: Face }> = {
  jonas: {
    about: 'I love trains and swimming. At the workshop I bake the rolls. I like to know what happens next.',
    face: { skin: 'light', hairstyle: 'short', hair: 'brown', shirt: '#3B82C4' },
  },
  lone: {
    about: 'Lone likes flowers, cats and quiet mornings.',
    face: { skin: 'rosy', hairstyle: 'bob', hair: 'brown', shirt: '#4FA06B', hasGlasses: true },
  },
  soren: {
    about: 'Football is the best. I know all the results. Ask me!',
    face: { skin: 'rosy', hairstyle: 'cropped', hair: 'blond', shirt: '#D4483E' },
  },
  erik: {
    about: 'Erik enjoys old films, coffee and a walk to the harbour.',
    face: { skin: 'rosy', hairstyle: 'bald', hair: 'grey', shirt: '#7A6A55', hasGlasses: true },
  },
  aase: {
    about: 'Åse knits and sings. She knows every song in the songbook.',
    face: { skin: 'light', hairstyle: 'curly', hair: 'grey', shirt: '#B0589B' },
  },
  yasmin: {
    about: 'I like dancing and cooking. My favourite colour is yellow.',
    face: { skin: 'olive', hairstyle: 'long', hair: 'black', shirt: '#E5A823' },
  },
  bo: {
    about: 'I live in a training flat and am learning to cook. I play racing games.',
    face: { skin: 'light', hairstyle: 'curly', hair: 'red', shirt: '#3F8F8A' },
  },
  freja: {
    about: 'I draw horses, and I grow tomatoes at the workshop.',
    face: { skin: 'light', hairstyle: 'long', hair: 'blond', shirt: '#DE6A8E' },
  },
  oscar: {
    about: 'I play the drums. In the kitchen I am in charge of the dishwasher.',
    face: { skin: 'light', hairstyle: 'short', hair: 'black', shirt: '#E07B39', hasGlasses: true },
  },
  ida: {
    about: 'Ida uses signs and pictures. She loves dogs and baking.',
    face: { skin: 'rosy', hairstyle: 'ponytail', hair: 'brown', shirt: '#8A6FD1' },
  },
  malik: {
    about: 'I was born in Nuuk. I like being outside, also when it rains.',
    face: { skin: 'olive', hairstyle: 'cropped', hair: 'black', shirt: '#4C9AD4' },
  },
  nanna: {
    about: 'I feed the hens and collect the eggs. I like puzzles.',
    face: { skin: 'brown', hairstyle: 'curly', hair: 'black', shirt: '#E2675A' },
  },
  mette: {
    about: 'I work on the ground floor and in the workshop kitchen. I have a dog called Bamse.',
    face: { skin: 'light', hairstyle: 'ponytail', hair: 'blond', shirt: '#2F9C95' },
  },
  ali: {
    about: 'I drive the bus on our trips. I am always ready for a game of cards.',
    face: { skin: 'brown', hairstyle: 'cropped', hair: 'black', shirt: '#E08A2E', hasBeard: true },
  },
  sofie: {
    about: 'I am here at night. If you cannot sleep, come and find me.',
    face: { skin: 'light', hairstyle: 'long', hair: 'red', shirt: '#4C5FD0' },
  },
  thomas: {
    about: 'I work on the first floor. I bring my guitar on Fridays.',
    face: { skin: 'rosy', hairstyle: 'short', hair: 'red', shirt: '#55884A', hasBeard: true },
  },
  karen: {
    about: 'I lead the workshop. You will find me in the kitchen or the greenhouse.',
    face: { skin: 'olive', hairstyle: 'bun', hair: 'brown', shirt: '#C9485B' },
  },
  hanne: {
    about: 'I am the manager. My office is by the front door, and you are welcome to knock.',
    face: { skin: 'light', hairstyle: 'bob', hair: 'grey', shirt: '#764BA2', hasGlasses: true },
  },
  viktor: {
    about: 'I study to be a social educator, and help out when someone is ill.',
    face: { skin: 'light', hairstyle: 'curly', hair: 'blond', shirt: '#52627A' },
  },
  grete: {
    about: "I am Jonas's mother. I visit on Sundays and usually bring cake.",
    face: { skin: 'rosy', hairstyle: 'bun', hair: 'grey', shirt: '#3B82C4', hasGlasses: true },
  },
  peter: {
    about: "I am Lone's brother. I look after our cat, Misser.",
    face: { skin: 'rosy', hairstyle: 'bald', hair: 'brown', shirt: '#3E6B8F', hasBeard: true },
  },
  birgit: {
    about: 'I am the head teacher at Meadow School.',
    face: { skin: 'rosy', hairstyle: 'bob', hair: 'black', shirt: '#D1743A' },
  },
};

/** Writes the rows directly, because a person who must change their password cannot call the API. */
export async function seedProfiles({ world, people, runOnce }: SeedContext): Promise<void> {
  await runOnce('profiles', () =>
    Promise.all(
      Object.entries(PROFILES).map(async ([key, { about, face }]) => {
        const photoPath = await uploadSvg(world, people.hanne, drawFace(face));
        await world.system(() => User.update({ about, photoPath }, { where: { id: getSampleId(key) } }));
      }),
    ),
  );
}
