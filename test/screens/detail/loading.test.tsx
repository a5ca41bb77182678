import { act, screen, userEvent } from '@testing-library/react-native';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { buildPlanOption, findMatchedOption } from '../../../dev/mock-api/records/discovery';
import { renderResults } from '../../support/discovery';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderApp';
import { createSpace } from '../../support/spaces';

async function pressCard() {
  await userEvent.press(await screen.findByText('Banyan Works'));
}

describe('from a link', () => {
  it('shows a skeleton while the space loads', async () => {
    mockApi.deferResponse('GET /spaces/:id');

    await renderScreen('SpaceDetail', { params: { spaceId: createSpace().id } });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it.each([
    [404, 'not_found'],
    [400, 'validation_failed'],
  ] as const)('says that the space is not listed on a %i response', async (status, code) => {
    mockApi.stubError('GET /spaces/:id', status, code);

    await renderScreen('SpaceDetail', { params: { spaceId: 'unknown' } });

    expect(await screen.findByText('This space isn’t listed')).toBeOnTheScreen();
  });

  it('loads the space on retry after a failure', async () => {
    const restoreRoute = mockApi.stubError('GET /spaces/:id', 500, 'internal_error');
    await renderScreen('SpaceDetail', { params: { spaceId: createSpace().id } });
    await screen.findByText('Couldn’t load this space');
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Banyan Works' })).toBeOnTheScreen();
  });
});

describe('from a card', () => {
  it('renders the card’s summary before any request resolves', async () => {
    mockApi.deferResponse('GET /spaces/:id');
    await renderResults();

    await pressCard();

    expect(screen.getByRole('heading', { name: 'Banyan Works' })).toBeOnTheScreen();
    expect(screen.getByTestId('enquiry-bar')).toHaveTextContent(/₹8,500 \/month/);
  });

  it('keeps the summary when the request fails', async () => {
    mockApi.stubError('GET /spaces/:id', 500, 'internal_error');
    await renderResults();

    await pressCard();

    await screen.findByText('Something went wrong on our side. Please try again.');
    expect(screen.getByRole('heading', { name: 'Banyan Works' })).toBeOnTheScreen();
  });

  it('selects the card’s option when the budget excluded a cheaper one', async () => {
    const windowDesk = buildPlanOption({ label: 'Window desk', priceInr: 11_000 });
    const space = createSpace({ planOptions: [buildPlanOption(), windowDesk] });
    const items = [{ ...space, matchedOption: findMatchedOption([windowDesk]) }];
    mockApi.stubResponse('GET /spaces', { items, nextCursor: null, totalCount: 1, relaxations: [] });
    await renderResults();

    await pressCard();

    await screen.findByText('Dedicated desk');
    expect(screen.getByRole('radio', { name: /Window desk/ })).toBeChecked();
  });
});

describe('offline, from a saved space that was never opened', () => {
  async function openSavedSpaceOffline() {
    mockApi.records.savedSpaceIds = [createSpace().id];
    const { services } = await renderScreen('Saved', { user: buildUser() });
    await screen.findByText('Banyan Works');
    act(() => services.network.setOnline(false));
    await pressCard();
    await screen.findByText('Go online to see all plans, opening hours and reviews.');
    return services;
  }

  it('renders the saved summary', async () => {
    await openSavedSpaceOffline();

    expect(screen.getByRole('heading', { name: 'Banyan Works' })).toBeOnTheScreen();
    expect(screen.getByTestId('enquiry-bar')).toHaveTextContent(/₹8,500 \/month/);
  });

  it('loads the remaining sections on reconnect', async () => {
    const services = await openSavedSpaceOffline();

    act(() => services.network.setOnline(true));

    expect(await screen.findByRole('heading', { name: 'Reviews' })).toBeOnTheScreen();
  });
});
