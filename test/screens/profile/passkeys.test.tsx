import { screen, waitFor } from '@testing-library/react-native';

import { buildPasskey, buildUser } from '../../../dev/mock-api/records/auth';
import { createFakeServices } from '../../support/fakes';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderApp';

it('shows the dates of a passkey in India time', async () => {
  mockApi.records.passkeys = [buildPasskey({ lastUsedAt: '2027-01-04T20:00:00.000Z' })];

  await renderScreen('Passkeys', { user: buildUser() });

  expect(await screen.findByText('Added 1 Dec 2026 Last used 5 Jan 2027')).toBeVisible();
});

it('lists an added passkey', async () => {
  await renderScreen('Passkeys', { user: buildUser() });

  await pressButton('Add a passkey');

  expect(await screen.findByText('Google Password Manager')).toBeVisible();
});

it('shows no message for a cancelled prompt', async () => {
  const { services } = await renderScreen('Passkeys', { user: buildUser() });
  services.passkeys.promptOutcome = 'cancelled';

  await pressButton('Add a passkey');

  await waitFor(() => expect(services.passkeys.receivedChallenges).toHaveLength(1));
  await screen.findByRole('button', { name: 'Add a passkey', busy: false });
  expect(screen.queryByRole('status')).toBeNull();
});

it('explains a failed prompt', async () => {
  const { services } = await renderScreen('Passkeys', { user: buildUser() });
  services.passkeys.promptOutcome = 'failed';

  await pressButton('Add a passkey');

  expect(await screen.findByText(/^We couldn’t add a passkey/)).toBeOnTheScreen();
});

it('offers no creation on an unsupported device', async () => {
  const services = createFakeServices();
  services.passkeys.isDeviceSupported = false;

  await renderScreen('Passkeys', { user: buildUser(), services });

  await screen.findByText(/^This phone can’t create passkeys/);
  expect(screen.queryByRole('button', { name: 'Add a passkey' })).toBeNull();
});

it('removes a passkey after confirmation', async () => {
  mockApi.records.passkeys = [buildPasskey()];
  await renderScreen('Passkeys', { user: buildUser() });
  await pressButton('Remove Google Password Manager');

  await pressButton('Remove');

  expect(await screen.findByText('No passkeys yet')).toBeVisible();
});

it('loads on a retry after a failure', async () => {
  const restoreRoute = mockApi.stubError('GET /me/passkeys', 500, 'internal_error');
  await renderScreen('Passkeys', { user: buildUser() });
  await screen.findByText('Couldn’t load passkeys');
  restoreRoute();

  await pressButton('Try again');

  expect(await screen.findByText('No passkeys yet')).toBeVisible();
});
