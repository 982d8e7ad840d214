import { addDays, api } from '@dagsro/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildMealInput, createMeal, signUp } from './support/dayTools';
import { addHome } from './support/home';
import { listen } from './support/listen';
import { TOMORROW } from './support/planQueries';
import { TODAY } from './support/testServer';
import { useServer } from './support/useServer';

const server = await useServer();

test('the list holds seven days from today, by serving time', async () => {
  const home = await addHome(server);
  await createMeal(home, { name: 'Yesterday', date: addDays(TODAY, -1) });
  await createMeal(home, { name: 'Dinner' });
  await createMeal(home, { name: 'Lunch', servingTime: '12.30' });
  await createMeal(home, { name: 'Day 7', date: addDays(TODAY, 6) });
  await createMeal(home, { name: 'Day 8', date: addDays(TODAY, 7) });
  expect(await home.citizen.call(api.meals.list, { serviceId: home.service.id })).toMatchObject({
    from: TODAY,
    to: addDays(TODAY, 6),
    items: [{ name: 'Lunch' }, { name: 'Dinner' }, { name: 'Day 7' }],
  });
});

test('a meal keeps its date in a service west of UTC', async () => {
  const home = await addHome(server, { timeZone: 'America/Nuuk' });
  const meal = await createMeal(home, { date: '2027-06-15', servingTime: '23:30' });
  expect(meal).toMatchObject({ date: '2027-06-15', servedAt: '2027-06-16T00:30:00.000Z' });
});

test('allergens are deduplicated and stored in the order of the EU list', async () => {
  const meal = await createMeal(await addHome(server), { allergens: ['milk', 'gluten', 'milk'] });
  expect(meal.allergens).toEqual(['gluten', 'milk']);
});

test('an unknown allergen is refused', async () => {
  const home = await addHome(server);
  const { body } = await home.staff.attempt(api.meals.create, buildMealInput(home, { allergens: ['kiwi'] }));
  expect(body.fields).toEqual({ 'allergens.0': 'invalid' });
});

test('the SQL count function returns 0 to a relative', async () => {
  const home = await addHome(server);
  const { id } = await signUp(home.citizen, api.meals, await createMeal(home));
  const relative = await home.service.add('relative', { citizens: [home.citizen] });
  const rows = await server.queryAs(relative, 'SELECT app.count_meal_signups($id, $date) AS count', {
    id,
    date: TODAY,
  });
  expect(rows).toEqual([{ count: 0 }]);
});

describe('a citizen who is away today', () => {
  const createAwayPeriod = ({ service, staff, citizen }) =>
    staff.call(api.away.create, {
      id: randomUUID(),
      serviceId: service.id,
      citizenId: citizen.id,
      from: TODAY,
      to: TODAY,
    });

  test("is counted for tomorrow's meal but not for today's", async () => {
    const home = await addHome(server);
    for (const date of [TODAY, TOMORROW])
      await signUp(home.citizen, api.meals, await createMeal(home, { date }));
    await createAwayPeriod(home);
    const otherCitizen = await home.service.add('citizen');
    const { items } = await otherCitizen.call(api.meals.list, { serviceId: home.service.id });
    expect(items.map(({ signupCount }) => signupCount)).toEqual([0, 1]);
  });

  test('is marked in the list of participants', async () => {
    const home = await addHome(server);
    const { id } = await signUp(home.citizen, api.meals, await createMeal(home));
    await createAwayPeriod(home);
    const { items } = await home.staff.call(api.meals.listSignups, { id });
    expect(items).toMatchObject([{ id: home.citizen.id, away: true }]);
  });

  test("invalidates other citizens' meal counts", async () => {
    const home = await addHome(server);
    const listener = await listen(server, await home.service.add('citizen'));
    await createAwayPeriod(home);
    await expect.poll(listener.topics).toEqual(['meals']);
  });
});
