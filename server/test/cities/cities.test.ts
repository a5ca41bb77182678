import { describe, expect, it } from 'vitest';

import { findCityByName } from '../../src/modules/cities/cityName.js';
import { createTestSpaces } from '../support/search.js';
import { guest } from '../support/testServer.js';

describe('GET /cities', () => {
  it('lists the cities with the most live spaces first', async () => {
    await createTestSpaces([
      { cityId: 'pune' },
      { cityId: 'pune' },
      { cityId: 'mumbai' },
      { cityId: 'delhi', status: 'paused' },
      { cityId: 'delhi', status: 'draft' },
    ]);

    const response = await guest.get('/cities').expect(200);

    expect(response.body.items.slice(0, 3)).toMatchObject([
      { id: 'pune', spaceCount: 2 },
      { id: 'mumbai', spaceCount: 1 },
      { id: 'agra', spaceCount: 0 },
    ]);
  });

  it.each([
    ['MADRAS', ['chennai']],
    ['  beng ', ['bengaluru']],
    ['Bombay', ['mumbai', 'navi-mumbai']],
    ['navimumbai', ['navi-mumbai']],
    ['new   delhi', ['delhi']],
    ['Atlantis', []],
    ['%', []],
  ])('matches query "%s" to %j', async (query, expectedIds) => {
    const response = await guest.get('/cities').query({ query }).expect(200);

    expect(response.body.items.map((city) => city.id)).toEqual(expectedIds);
  });
});

describe('GET /cities/nearest', () => {
  it('returns the nearest city', async () => {
    const response = await guest.get('/cities/nearest?lat=28.47&lon=77.05').expect(200);

    expect(response.body).toEqual({
      id: 'gurugram',
      name: 'Gurugram',
      state: 'Haryana',
      lat: 28.4595,
      lon: 77.0266,
      formerNames: ['Gurgaon'],
      spaceCount: 0,
    });
  });

  it.each([
    [99, 200, 7.634],
    [101, 404, 7.616],
  ])('at %i km south of Thiruvananthapuram gives status %i', async (_distanceKm, expectedStatus, lat) => {
    const response = await guest.get('/cities/nearest').query({ lat, lon: 76.9366 });

    expect(response.status).toBe(expectedStatus);
  });

  it.each(['', '91', 'north'])('rejects lat "%s"', async (lat) => {
    const response = await guest.get('/cities/nearest').query({ lat, lon: 77 }).expect(400);

    expect(Object.keys(response.body.error.fieldErrors)).toEqual(['lat']);
  });
});

describe('GET /cities/:id/localities', () => {
  it("counts the city's live spaces per locality", async () => {
    await createTestSpaces([
      { locality: 'Whitefield' },
      { locality: 'Whitefield' },
      { locality: 'Domlur' },
      { locality: 'Hebbal', status: 'paused' },
      { locality: 'Baner', cityId: 'pune' },
    ]);

    const response = await guest.get('/cities/bengaluru/localities').expect(200);

    expect(response.body.items).toEqual([
      { name: 'Whitefield', spaceCount: 2 },
      { name: 'Domlur', spaceCount: 1 },
    ]);
  });

  it('merges spellings that differ in letter case', async () => {
    await createTestSpaces([{ locality: 'MG Road' }, { locality: 'MG Road' }, { locality: 'mg road' }]);

    const response = await guest.get('/cities/bengaluru/localities').expect(200);

    expect(response.body.items).toEqual([{ name: 'MG Road', spaceCount: 3 }]);
  });

  it('answers 404 for an unknown city', async () => {
    const response = await guest.get('/cities/atlantis/localities');

    expect(response.status).toBe(404);
  });
});

describe('findCityByName', () => {
  const cities = [
    { name: 'Navi Mumbai', formerNames: ['New Bombay'] },
    { name: 'Mumbai', formerNames: ['Bombay'] },
  ];

  it.each([
    [' BOMBAY ', 'Mumbai'],
    ['navi-mumbai', 'Navi Mumbai'],
    ['Mum', undefined],
    ['', undefined],
  ])('matches "%s" to %s', (typedName, expectedName) => {
    expect(findCityByName(cities, typedName)?.name).toBe(expectedName);
  });
});
