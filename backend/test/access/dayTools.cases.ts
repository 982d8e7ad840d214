import { api } from '@dagsro/contract';
import * as factories from '../support/dayTools';
import { TODAY } from '../support/testServer';
import { MEMBERS, STAFF } from './cast';

const CITIZEN_AND_STAFF = ['citizen', ...STAFF];

async function createMealWithSignup(cast) {
  return factories.signUp(cast.citizen, api.meals, await factories.createMeal(cast));
}

async function createActivityWithSignup(cast) {
  return factories.signUp(cast.citizen, api.activities, await factories.createActivity(cast));
}

async function createBooking(cast) {
  return factories.bookSlot(cast.citizen, await factories.createResource(cast), '10:00');
}

const buildServiceTableCase = (createRow) => ({
  row: async (cast) => ({ id: (await createRow(cast)).id }),
  read: MEMBERS,
  write: STAFF,
});

const buildUserTableCase = (createRow) => ({
  async row(cast) {
    await createRow(cast);
    return { user_id: cast.citizen.id };
  },
  read: CITIZEN_AND_STAFF,
  write: CITIZEN_AND_STAFF,
});

export const tables = {
  meals: buildServiceTableCase(factories.createMeal),
  activities: buildServiceTableCase(factories.createActivity),
  resources: buildServiceTableCase(factories.createResource),
  shifts: buildServiceTableCase(factories.createShift),
  meal_signups: buildUserTableCase(createMealWithSignup),
  activity_signups: buildUserTableCase(createActivityWithSignup),
  bookings: buildUserTableCase(createBooking),
};

function buildCrudCases(subject, buildInput) {
  async function createRow(cast) {
    const input = buildInput(cast);
    const { version } = await cast.staff.call(api[subject].create, input);
    return { ...input, version };
  }
  return {
    [`${subject}.list`]: { input: createRow, allow: MEMBERS },
    [`${subject}.get`]: { input: createRow, allow: MEMBERS },
    [`${subject}.create`]: { input: (cast) => buildInput(cast), allow: STAFF },
    [`${subject}.update`]: { input: createRow, allow: STAFF },
    [`${subject}.remove`]: { input: createRow, allow: STAFF },
  };
}

function buildSignupCases(subject, createItem) {
  return {
    [`${subject}.setSignup`]: {
      input: async (cast) => ({ id: (await createItem(cast)).id, userId: cast.citizen.id, signedUp: false }),
      allow: CITIZEN_AND_STAFF,
    },
    [`${subject}.listSignups`]: { input: createItem, allow: STAFF },
  };
}

export const endpoints = {
  ...buildCrudCases('meals', factories.buildMealInput),
  ...buildCrudCases('activities', factories.buildActivityInput),
  ...buildCrudCases('shifts', factories.buildShiftInput),
  ...buildCrudCases('resources', factories.buildResourceInput),
  ...buildSignupCases('meals', createMealWithSignup),
  ...buildSignupCases('activities', createActivityWithSignup),
  'resources.listSlots': {
    input: async (cast) => ({ id: (await createBooking(cast)).resourceId, date: TODAY }),
    allow: MEMBERS,
  },
  'bookings.listOwn': { input: createBooking, allow: ['citizen'], hides: (_cast, booking) => [booking.id] },
  'bookings.create': {
    input: async (cast) =>
      factories.buildBookingInput(await factories.createResource(cast), factories.toInstant('10:00')),
    allow: MEMBERS,
  },
  'bookings.cancel': { input: createBooking, allow: CITIZEN_AND_STAFF },
};
