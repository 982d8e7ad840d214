import { z } from 'zod';
import type { Endpoints } from '../endpoint';
import { byId, clockTime, date, id, instant, note, nothing, orNull, title, version } from '../fields';
import { picture } from '../pictures';
import { deadlineFields, listSignupsEndpoint, setSignupEndpoint, signupStatus } from './signups';
import { weekPageInput, buildWeekPageSchema } from './weekPage';

/** The 14 allergens that must be declared in the EU. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

const allergens = z.array(z.enum(ALLERGENS));

const mealFields = {
  name: title,
  picture: picture.default('meal'),
  description: orNull(note),
  allergens: allergens
    .overwrite((selected) => ALLERGENS.filter((allergen) => selected.includes(allergen)))
    .default([]),
  date,
  servingTime: clockTime,
  ...deadlineFields,
};
export type MealFields = z.infer<z.ZodObject<typeof mealFields>>;

/** `signupCount` excludes citizens who are away on `date`. */
const meal = signupStatus.extend({
  id,
  serviceId: id,
  name: z.string(),
  picture: z.string(),
  description: z.string().nullable(),
  allergens,
  date: z.string(),
  servedAt: instant,
  signupDeadline: instant,
  /** Whether the caller is away on `date`. */
  away: z.boolean(),
  version: z.number(),
});
export type Meal = z.infer<typeof meal>;

const readAccess = { who: ['citizen', 'staff'], tool: 'meals', topics: ['meals', 'away'] } as const;
const writeAccess = { who: ['staff'], tool: 'meals', topics: ['meals', 'planChanges'] } as const;

export const mealsApi = {
  list: {
    ...readAccess,
    method: 'GET',
    path: '/meals',
    summary: "A service's meals for seven days from a date, by serving time",
    input: weekPageInput,
    reply: buildWeekPageSchema(meal),
  },
  get: {
    ...readAccess,
    method: 'GET',
    path: '/meals/:id',
    summary: 'One meal',
    input: byId,
    reply: meal,
  },
  create: {
    ...writeAccess,
    method: 'POST',
    path: '/meals',
    summary: 'Create a meal',
    input: z.object({ id, serviceId: id, ...mealFields }),
    reply: meal,
    refusals: ['ALREADY_CREATED'],
  },
  update: {
    ...writeAccess,
    method: 'PUT',
    path: '/meals/:id',
    summary: 'Edit a meal. Signed-up citizens get a told change',
    input: z.object({ id, version, ...mealFields }),
    reply: meal,
    refusals: ['STALE'],
  },
  remove: {
    ...writeAccess,
    method: 'DELETE',
    path: '/meals/:id',
    summary: 'Delete a meal and its sign-ups. Signed-up citizens get a told change',
    input: byId,
    reply: nothing,
  },
  setSignup: {
    ...writeAccess,
    ...setSignupEndpoint,
    path: '/meals/:id/signup',
    summary: 'Sign up for a meal or withdraw, before its deadline',
    reply: meal,
    refusals: ['CLOSED'],
  },
  listSignups: {
    ...readAccess,
    ...listSignupsEndpoint,
    path: '/meals/:id/signups',
    summary: 'The people signed up for a meal, by name',
    topics: ['meals', 'away', 'members'],
  },
} as const satisfies Endpoints;
