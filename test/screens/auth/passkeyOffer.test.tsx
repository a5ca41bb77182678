import { screen, waitFor } from '@testing-library/react-native';

import { buildPasskey } from '../../../dev/mock-api/records/auth';
import { createFakeServices } from '../../support/fakes';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderApp';
import { completeCodeForms } from '../../support/signInForm';

const OFFER_TITLE = 'Skip the code next time';

async function signInFromProfile() {
  await pressButton('Sign in');
  await completeCodeForms();
  await screen.findByRole('button', { name: /^(Set up|1)$/ });
}

it('creates a passkey when accepted', async () => {
  await renderScreen('Profile');
  await signInFromProfile();

  await pressButton('Add a passkey');

  expect(await screen.findByText('Passkey added')).toBeOnTheScreen();
});

it('does not cover the action that prompted sign-in', async () => {
  await renderScreen('Results');
  await pressButton('Save Banyan Works');

  await completeCodeForms();

  await waitFor(() => expect(mockApi.listRequests('POST /saved')).toHaveLength(1));
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('does not return at the next sign-in once declined', async () => {
  await renderScreen('Profile');
  await signInFromProfile();
  await pressButton('No thanks');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await signInFromProfile();

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('is hidden when the account has a passkey', async () => {
  mockApi.records.passkeys = [buildPasskey()];
  await renderScreen('Profile');

  await signInFromProfile();

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it('is hidden on an unsupported device', async () => {
  const services = createFakeServices();
  services.passkeys.isDeviceSupported = false;
  await renderScreen('Profile', { services });

  await signInFromProfile();

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});
