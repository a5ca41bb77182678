import { screen, within } from '@testing-library/react-native';

import { getSearchSnapshot, selectPlan, selectSort, updateFilters } from '@/store/search.store';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { AGRA, buildPlanOption, buildSpace } from '../../../dev/mock-api/records/discovery';
import { pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderApp, waitForRoute } from '../../support/renderApp';

function createMumbaiSpace() {
  const space = buildSpace({ name: 'Marine Studio', cityId: 'mumbai' });
  mockApi.records.spaces.push(space);
  return space;
}

it('shows the top rated spaces on a first visit', async () => {
  await renderApp();

  expect(
    await within(screen.getByLabelText('Top rated in Bengaluru')).findByText('Banyan Works'),
  ).toBeVisible();
});

it('shows day prices after a switch to the day plan', async () => {
  await renderApp();

  await pressControl('radio', 'Day');

  expect(await screen.findByText('₹500 /day')).toBeVisible();
});

it.each([
  ['Private cabin', 'Remove Private cabin'],
  ['Koramangala', 'Remove Koramangala'],
  ['See all top rated spaces', 'Sort by Relevance'],
])('applies the shortcut "%s" to Results', async (shortcutName, expectedChipName) => {
  selectSort('price');
  await renderApp();

  await pressButton(shortcutName);

  expect(await screen.findByRole('button', { name: expectedChipName })).toBeVisible();
});

it('clears only the previous shortcut on "All spaces"', async () => {
  updateFilters({ teamSize: 6, types: ['hot_desk'], localities: ['Koramangala'] });
  await renderApp();

  await pressButton('All spaces');

  expect(getSearchSnapshot()).toMatchObject({ teamSize: 6, types: [], localities: [] });
});

it('lists the saved spaces of a signed-in user', async () => {
  mockApi.records.savedSpaceIds = [createMumbaiSpace().id];

  await renderApp({ user: buildUser() });

  expect(await screen.findByLabelText('Saved spaces')).toHaveTextContent(/Marine Studio/);
});

it('restores the search of a recent view when it opens', async () => {
  const filterSnapshot = {
    cityId: 'mumbai',
    plan: 'day',
    sort: 'price',
    teamSize: 4,
    budgetMaxInr: 3_000,
  } as const;
  mockApi.records.recentViews = [
    { spaceId: createMumbaiSpace().id, viewedAt: '2027-01-08T05:00:00.000Z', filterSnapshot },
  ];
  await renderApp({ user: buildUser() });

  await pressButton('Marine Studio');

  await waitForRoute('SpaceDetail');
  expect(getSearchSnapshot()).toMatchObject({
    cityId: 'mumbai',
    plan: 'day',
    sort: 'price',
    teamSize: 4,
    budgetMaxInr: 3_000,
  });
});

it('says that a city has no spaces yet', async () => {
  mockApi.records.localities = [];

  await renderApp({ city: AGRA });

  expect(await screen.findByText('No spaces in Agra yet')).toBeVisible();
});

it('offers the other plan when no space has the selected one', async () => {
  mockApi.records.spaces = [buildSpace({ planOptions: [buildPlanOption({ plan: 'monthly' })] })];
  selectPlan('day');
  await renderApp();

  await pressButton('See monthly plans');

  expect(await screen.findByText('Banyan Works')).toBeVisible();
});

it('reloads every failed section on retry', async () => {
  const restoreSearch = mockApi.stubError('GET /spaces', 429, 'rate_limited');
  const restoreLocalities = mockApi.stubError('GET /cities/:id/localities', 429, 'rate_limited');
  await renderApp();
  await screen.findByText('Couldn’t load spaces');
  restoreSearch();
  restoreLocalities();

  await pressButton('Try again');

  expect(await screen.findByText('Popular areas')).toBeVisible();
});
