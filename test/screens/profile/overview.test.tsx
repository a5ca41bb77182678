import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { createFakeServices } from '../../support/fakes';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen, waitForRoute } from '../../support/renderApp';

it('leads a guest to Sign in', async () => {
  await renderScreen('Profile');

  await pressButton('Sign in');

  await waitForRoute('SignIn');
});

it.each([
  [{}, 'Kite Labs · +91 98765 43210'],
  [{ name: '' }, 'Add your name'],
  [{ email: null }, 'Add for reply alerts'],
  [{ defaultCityId: 'mumbai' }, 'Mumbai'],
])('for a user with %j shows "%s"', async (overrides, expectedText) => {
  await renderScreen('Profile', { user: buildUser(overrides) });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('refreshes the user from the server at launch', async () => {
  const user = buildUser();
  mockApi.records.users = [{ ...user, name: 'Meera Menon' }];

  await renderScreen('Profile', { user });

  expect(await screen.findByRole('heading', { name: 'Meera Menon' })).toBeVisible();
});

describe('Notifications', () => {
  it('shows On once the prompt is accepted', async () => {
    await renderScreen('Profile', { user: buildUser() });

    await pressButton('Turn on');

    expect(await screen.findByText('On')).toBeVisible();
  });

  it('opens the system settings when the permission is denied', async () => {
    const services = createFakeServices();
    services.notifications.permission = 'denied';
    await renderScreen('Profile', { user: buildUser(), services });

    await pressButton('Off');

    expect(services.notifications.openSettingsCount).toBe(1);
  });
});
