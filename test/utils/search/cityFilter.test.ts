import { filterCities } from '@/utils/search/cityFilter';

import { BENGALURU, MUMBAI } from '../../../dev/mock-api/records/discovery';

const CITIES = [BENGALURU, MUMBAI, { ...MUMBAI, name: 'Navi Mumbai', formerNames: [] }];

it.each([
  ['', ['Bengaluru', 'Mumbai', 'Navi Mumbai']],
  ['MUM', ['Mumbai', 'Navi Mumbai']],
  ['bombay', ['Mumbai']],
  ['navi-mumbai', ['Navi Mumbai']],
  ['Atlantis', []],
])('filters by the query "%s"', (query, expectedNames) => {
  expect(filterCities(CITIES, query).map(({ name }) => name)).toEqual(expectedNames);
});
