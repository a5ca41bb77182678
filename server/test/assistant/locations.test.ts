import { expect, it } from 'vitest';

import { createCabin, runTurns } from '../support/assistant.js';

it.each([
  ['bombay', 'mumbai'],
  ['Hydrabad', 'hyderabad'],
  ['gurgoan', 'gurugram'],
  ['Manglore', 'mangaluru'],
])('resolves the city %j to %s', async (city, expectedCityId) => {
  expect((await runTurns({ city })).parsedCriteria.cityId).toBe(expectedCityId);
});

it('separates a city from the area that precedes it', async () => {
  const turn = await runTurns({ localities: ['Baner, Pune'] });

  expect(turn.parsedCriteria).toMatchObject({ cityId: 'pune', localities: ['Baner'] });
});

it.each([
  ['BKC', 'Bandra Kurla Complex'],
  ['hsr', 'HSR Layout'],
  ['cybercity', 'DLF Cyber City'],
  ['Koramangla', 'Koramangala'],
  ['Hitech City', 'HITEC City'],
])('resolves the area %j to %j', async (statedName, locality) => {
  await createCabin({ locality });

  const turn = await runTurns({ localities: [statedName] });

  expect(turn.parsedCriteria.localities).toEqual([locality]);
});

it.each([
  ['bandra', ['Bandra Kurla Complex', 'Bandra West'], ['Bandra Kurla Complex', 'Bandra West']],
  ['Sector 1', ['Sector 18'], ['Sector 1']],
  ['okhla phase ii', ['Okhla Phase I', 'Okhla Phase II'], ['Okhla Phase II']],
])('resolves the area %j among %j to %j', async (statedName, localities, expectedLocalities) => {
  for (const locality of localities) await createCabin({ locality });

  const turn = await runTurns({ localities: [statedName] });

  expect(turn.parsedCriteria.localities).toEqual(expectedLocalities);
});

it.each([
  [{ city: 'Theni' }, 'We couldn’t find “Theni” among our cities or the areas we cover in Bengaluru.'],
  [{ localities: ['Indiranagar', 'Narnia'] }, 'We couldn’t find “Narnia”'],
  [{ city: 'Agra' }, 'We have no spaces in Agra yet.'],
  [{ localities: ['Bengaluru', 'Pune'] }, 'ask again for Pune.'],
])('says what it could not search for in %j', async (criteria, expectedText) => {
  await createCabin();

  expect((await runTurns(criteria)).summary).toContain(expectedText);
});

it.each([{ city: 'Atlantis' }, { localities: ['Narnia'] }])(
  'lists no space elsewhere for %j',
  async (criteria) => {
    await createCabin();

    expect((await runTurns(criteria)).results).toEqual([]);
  },
);

it('names the other city that has an unknown area', async () => {
  await createCabin();
  await createCabin({ cityId: 'pune', locality: 'Baner' });

  const turn = await runTurns({ localities: ['baner'] });

  expect(turn.summary).toMatch(/in Bengaluru\. Try asking for “Baner, Pune”\.$/);
});
