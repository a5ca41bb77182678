import { act, screen } from '@testing-library/react-native';

import { replaceCompareSet } from '@/store/compare.store';
import { updateFilters } from '@/store/search.store';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { buildPlanOption, buildSpace } from '../../../dev/mock-api/records/discovery';
import { pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { getCurrentRoute, renderScreen } from '../../support/renderApp';

const CABIN = buildPlanOption({ seats: 4, isPerSeat: false, priceInr: 57_000, teamTotalWithGstInr: 67_260 });
const BANYAN_WORKS = buildSpace();
const NEEM_COURT = buildSpace({
  name: 'Neem Court',
  type: 'private_office',
  locality: 'Koramangala',
  capacityMax: 40,
  amenities: ['wifi'],
  ratingAvg: 4.9,
  distanceKm: 3.4,
  planOptions: [CABIN],
});

async function renderComparison(spaces = [BANYAN_WORKS, NEEM_COURT]) {
  mockApi.records.spaces = spaces;
  replaceCompareSet(spaces);
  const { services } = await renderScreen('Compare', { user: buildUser() });
  return { services, table: await screen.findByTestId('compare-table') };
}

function getColumnNames() {
  return screen.getAllByTestId('compare-column-name').map(({ props }) => props.children);
}

it.each([
  /Price₹8,500 \/seat\+\sGST₹57,000 \/office/,
  /Total with GST₹10,030Lowest₹67,260/,
  /TypeCoworkingPrivate cabin/,
  /Capacity180 people40 people/,
  /AreaIndiranagarKoramangala/,
  /Rating.*4\.8.*4\.9\(126\)Top rated/,
  /Distance1\.2 kmNearest3\.4 km/,
])('shows the row %s', async (expectedRow) => {
  const { table } = await renderComparison();

  expect(table).toHaveTextContent(expectedRow);
});

it('says which space has an amenity', async () => {
  await renderComparison();

  expect(screen.getByLabelText('Parking at Banyan Works: yes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Parking at Neem Court: no')).toBeOnTheScreen();
});

it('names the space of a price for a screen reader', async () => {
  await renderComparison();

  const [priceCell] = screen.getAllByHintText('Neem Court');
  expect(priceCell).toHaveTextContent(/₹57,000/);
});

it('keeps the column of a space without the selected plan', async () => {
  await renderComparison();

  await pressControl('radio', 'Day');

  await screen.findByText('No day plan');
  expect(getColumnNames()).toEqual(['Banyan Works', 'Neem Court']);
});

it('requests the columns with the search’s price criteria', async () => {
  updateFilters({ teamSize: 6, budgetMinInr: 50_000 });

  await renderComparison();

  const [request] = mockApi.listRequests('GET /space-summaries');
  expect(request?.query).toMatchObject({ plan: 'monthly', teamSize: '6', budgetMinInr: '50000' });
});

it('keeps the cached totals when the other plan is pressed offline', async () => {
  const { services } = await renderComparison();
  act(() => services.network.setOnline(false));

  await pressControl('radio', 'Day');

  expect(screen.getByText('₹10,030')).toBeOnTheScreen();
});

it('keeps the team size of the cached totals when it is changed offline', async () => {
  updateFilters({ teamSize: 4 });
  const { services, table } = await renderComparison();
  act(() => services.network.setOnline(false));

  await act(async () => updateFilters({ teamSize: 6 }));

  expect(table).toBeOnTheScreen();
  expect(screen.getByText('2 spaces for 4')).toBeOnTheScreen();
});

it('shows no total for an office that does not seat the team', async () => {
  const planOptions = [{ ...CABIN, teamTotalInr: null, teamTotalWithGstInr: null }];

  await renderComparison([BANYAN_WORKS, { ...NEEM_COURT, planOptions }]);

  expect(screen.getByText('Largest office seats 4')).toBeOnTheScreen();
});

it('removes a column while offline', async () => {
  const { services } = await renderComparison([BANYAN_WORKS, NEEM_COURT, buildSpace({ name: 'Teak House' })]);
  act(() => services.network.setOnline(false));

  await pressButton('Remove Neem Court');

  expect(getColumnNames()).toEqual(['Banyan Works', 'Teak House']);
});

it('restores a removed column at its index on Undo', async () => {
  await renderComparison();
  await pressButton('Remove Banyan Works');
  await screen.findByText('Pick two or more spaces');

  await pressButton('Undo');

  expect(getColumnNames()).toEqual(['Banyan Works', 'Neem Court']);
});

it('drops a space that is no longer listed', async () => {
  mockApi.records.spaces = [BANYAN_WORKS, NEEM_COURT];
  replaceCompareSet([BANYAN_WORKS, NEEM_COURT, buildSpace({ name: 'Unlisted' })]);

  await renderScreen('Compare');

  expect(await screen.findByText('2 spaces')).toBeOnTheScreen();
});

it('loads the comparison on retry after a failure', async () => {
  const restoreRoute = mockApi.stubError('GET /space-summaries', 500, 'internal_error');
  replaceCompareSet(mockApi.records.spaces);
  await renderScreen('Compare');
  await screen.findByText('Couldn’t load the comparison');
  restoreRoute();

  await pressButton('Try again');

  expect(await screen.findByText('Total with GST')).toBeOnTheScreen();
});

describe('Enquire', () => {
  it('opens the form for the column’s matched option', async () => {
    await renderComparison();

    await pressButton('Enquire about Neem Court');

    expect(getCurrentRoute()).toMatchObject({
      name: 'EnquiryForm',
      params: { spaceId: NEEM_COURT.id, planOptionId: CABIN.id },
    });
  });

  it('is disabled for a paused space', async () => {
    await renderComparison([BANYAN_WORKS, { ...NEEM_COURT, status: 'paused' }]);

    expect(screen.getByRole('button', { name: 'Enquire about Neem Court' })).toBeDisabled();
  });

  it('is disabled with the reason while offline', async () => {
    const { services } = await renderComparison();

    act(() => services.network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Enquire about Neem Court' })).toBeDisabled();
    expect(screen.getByText('Go online to send an enquiry.')).toBeOnTheScreen();
  });
});
