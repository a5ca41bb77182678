import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../support/fakes';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderApp';
import { findCodeField, submitPhoneNumber } from '../../support/signInForm';

it('shows the title of the action that prompted it', async () => {
  await renderScreen('SignIn', { params: { title: 'Sign in to save Banyan Works' } });

  expect(await screen.findByRole('heading', { name: 'Sign in to save Banyan Works' })).toBeVisible();
});

it.each([
  ['Mobile', 'Mobile number', '098765-43210', '+919876543210'],
  ['E-mail', 'E-mail address', ' Meera@Example.com ', 'meera@example.com'],
])('requests a code for a normalised %s identifier', async (option, label, text, identifier) => {
  await renderScreen('SignIn');
  await pressControl('radio', option);
  fillField(label, text);

  await pressButton('Send code');

  await findCodeField();
  expect(mockApi.listRequests('POST /auth/code')).toMatchObject([{ body: { identifier } }]);
});

it('drops the country code of an autofilled number', async () => {
  await renderScreen('SignIn');

  fillField('Mobile number', '+91 98765-43210');

  expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue('98765 43210');
});

it.each([
  ['Mobile', 'Mobile number', '58765 43210', /Enter a 10-digit Indian mobile number/],
  ['E-mail', 'E-mail address', 'meera@example', /Enter an e-mail address/],
])('rejects an invalid %s identifier inline', async (option, label, text, expectedError) => {
  await renderScreen('SignIn');
  await pressControl('radio', option);
  fillField(label, text);

  await pressButton('Send code');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

it.each([
  ['code_limit_reached', 'You can ask for 5 codes in 15 minutes. Try again in 3 minutes.'],
  ['network_code_limit_reached', 'Too many codes were requested from your network. Try again in 3 minutes.'],
] as const)('explains %s', async (errorCode, expectedMessage) => {
  mockApi.stubError('POST /auth/code', 429, errorCode, { retryAfterSeconds: 170 });
  await renderScreen('SignIn');

  await submitPhoneNumber();

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

describe('Use a passkey', () => {
  it('signs in', async () => {
    await renderScreen('Profile');
    await pressButton('Sign in');

    await pressButton('Use a passkey');

    expect(await screen.findByRole('heading', { name: 'Meera Nair' })).toBeVisible();
  });

  it('is hidden on an unsupported device', async () => {
    const services = createFakeServices();
    services.passkeys.isDeviceSupported = false;

    await renderScreen('SignIn', { services });

    await screen.findByRole('button', { name: 'Send code' });
    expect(screen.queryByRole('button', { name: 'Use a passkey' })).toBeNull();
  });

  it('shows no error for a cancelled prompt', async () => {
    const { services } = await renderScreen('SignIn');
    services.passkeys.promptOutcome = 'cancelled';

    await pressButton('Use a passkey');

    await waitFor(() => expect(services.passkeys.receivedChallenges).toHaveLength(1));
    await screen.findByRole('button', { name: 'Use a passkey', busy: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('suggests a code after a failed prompt', async () => {
    const { services } = await renderScreen('SignIn');
    services.passkeys.promptOutcome = 'failed';

    await pressButton('Use a passkey');

    expect(await screen.findByText(/Sign in with a code, then add one/)).toBeVisible();
  });
});
