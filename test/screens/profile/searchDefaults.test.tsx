import { act, screen, waitFor } from '@testing-library/react-native';

import { getSearchSnapshot, selectCity, selectPlan } from '@/store/search.store';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { AGRA } from '../../../dev/mock-api/records/discovery';
import { pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { completeSignIn, renderScreen, waitForRoute } from '../../support/renderApp';

async function signInBySaving(screenName) {
  const { services } = await renderScreen(screenName);
  await pressButton('Save Banyan Works');
  await completeSignIn(services, buildUser({ defaultCityId: 'mumbai', defaultPlan: 'day' }));
  await waitFor(() => expect(mockApi.listRequests('POST /saved')).toHaveLength(1));
}

describe('on Profile', () => {
  beforeEach(() => renderScreen('Profile', { user: buildUser() }));

  it.each([
    ['City', /Mumbai/, { cityId: 'mumbai' }],
    ['Plan', /^Day/, { plan: 'day' }],
  ])('a new default %s applies to the search', async (rowLabel, optionName, expectedSearch) => {
    await pressButton(rowLabel);

    await pressControl('radio', optionName);

    await waitFor(() => expect(getSearchSnapshot()).toMatchObject(expectedSearch));
  });

  it.each([
    ['City', /Mumbai/],
    ['Plan', /^Day/],
  ])('a default %s that fails to save leaves the search unchanged', async (rowLabel, optionName) => {
    mockApi.dropConnection('PATCH /me');
    await pressButton(rowLabel);

    await pressControl('radio', optionName);

    await screen.findByText(/We can’t reach Deskari/);
    expect(getSearchSnapshot()).toMatchObject({ cityId: 'bengaluru', plan: 'monthly' });
  });
});

describe('after sign-in', () => {
  it.each(['Results', 'Home'])('the pending action on %s keeps its search', async (screenName) => {
    await signInBySaving(screenName);

    expect(getSearchSnapshot()).toMatchObject({ cityId: 'bengaluru', plan: 'monthly' });
  });

  it('the defaults apply on the return to Home', async () => {
    await signInBySaving('Results');

    await pressButton('Back');

    await waitFor(() => expect(getSearchSnapshot()).toMatchObject({ cityId: 'mumbai', plan: 'day' }));
  });

  it('a city chosen since then overrides the defaults', async () => {
    await signInBySaving('Results');
    act(() => selectCity(AGRA));

    await pressButton('Back');
    await pressControl('tab', 'Profile');

    await screen.findByText('Mumbai');
    expect(getSearchSnapshot()).toMatchObject({ cityId: 'agra' });
  });

  it('a new account keeps the plan that was chosen as a guest', async () => {
    selectPlan('day');
    const { services } = await renderScreen('Profile');
    await pressButton('Sign in');

    await completeSignIn(services, buildUser());

    await waitForRoute('Profile');
    await screen.findByText('Set up');
    expect(getSearchSnapshot()).toMatchObject({ plan: 'day' });
  });
});
