import type { PictureKey } from '@dagsro/contract';
import { celebrations } from './celebrations';
import { chores } from './chores';
import { clothes } from './clothes';
import { food } from './food';
import { general } from './general';
import { health } from './health';
import { hygiene } from './hygiene';
import { leisure } from './leisure';
import { outings } from './outings';
import { people } from './people';
import { rest } from './rest';
import { sport } from './sport';
import { transport } from './transport';
import { work } from './work';
import type { PictureWords } from './types';

/** In the picker's order. */
export const CATEGORY_WORDS = {
  hygiene,
  clothes,
  food,
  chores,
  health,
  work,
  transport,
  sport,
  leisure,
  people,
  rest,
  celebrations,
  outings,
  general,
};

export const PICTURE_WORDS: Record<PictureKey, PictureWords> = {
  ...hygiene.pictures,
  ...clothes.pictures,
  ...food.pictures,
  ...chores.pictures,
  ...health.pictures,
  ...work.pictures,
  ...transport.pictures,
  ...sport.pictures,
  ...leisure.pictures,
  ...people.pictures,
  ...rest.pictures,
  ...celebrations.pictures,
  ...outings.pictures,
  ...general.pictures,
};
