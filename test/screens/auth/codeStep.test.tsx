import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';

import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen, waitForRoute } from '../../support/renderApp';
import { enterCode, findCodeField, submitPhoneNumber } from '../../support/signInForm';

async function renderCodeStep() {
  const app = await renderScreen('SignIn');
  await submitPhoneNumber();
  await findCodeField();
  return app;
}

it('signs in as soon as the sixth digit is entered', async () => {
  const { services } = await renderCodeStep();

  await enterCode('123456');

  await waitForRoute('Home');
  expect(services.secureStorage.items.has('sessionToken')).toBe(true);
});

it('asks the system to autofill the code', async () => {
  await renderCodeStep();

  expect(await findCodeField()).toHaveProp('autoComplete', 'one-time-code');
});

it('refuses an incomplete code inline', async () => {
  await renderCodeStep();
  await enterCode('123');

  await pressButton('Continue');

  expect(screen.getByText('Enter all 6 digits')).toBeVisible();
});

it.each([
  [400, 'invalid_code', 'That code isn’t right, or it has expired.'],
  [400, 'code_attempts_exhausted', 'Too many wrong tries. Ask for a new code.'],
  [429, 'wrong_code_limit_reached', 'Too many wrong codes were entered today.'],
] as const)('explains %i %s', async (status, errorCode, expectedMessage) => {
  mockApi.stubError('POST /auth/verify', status, errorCode);
  await renderCodeStep();

  await enterCode();

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('clears a wrong code', async () => {
  await renderCodeStep();

  await enterCode('000000');

  await screen.findByRole('alert');
  expect(await findCodeField()).toHaveDisplayValue('');
});

it('keeps the code for a retry after a network failure', async () => {
  const restoreRoute = mockApi.dropConnection('POST /auth/verify');
  await renderCodeStep();
  await enterCode();
  await screen.findByRole('alert');
  await screen.findByRole('button', { name: 'Continue', busy: false });
  restoreRoute();

  await pressButton('Continue');

  await waitForRoute('Home');
});

it.each([
  ['Change number', () => pressButton('Change number')],
  ['the system back action', () => act(async () => navigationRef.goBack())],
])('returns to the typed number on %s', async (_case, goBack) => {
  await renderCodeStep();

  await goBack();

  expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue('98765 43210');
});

it('ignores the system back action during verification', async () => {
  const releaseResponse = mockApi.deferResponse('POST /auth/verify');
  await renderCodeStep();
  await enterCode();
  await screen.findByRole('button', { name: 'Continue', busy: true });

  await act(async () => navigationRef.goBack());

  expect(screen.getByText('Enter your code')).toBeVisible();
  releaseResponse();
  await waitForRoute('Home');
});

describe('Resend code', () => {
  const getRealTimeMs = Date.now;
  let clockSpy;

  function advanceClock(seconds) {
    clockSpy.mockImplementation(() => getRealTimeMs() + seconds * 1000);
  }

  beforeEach(async () => {
    await renderCodeStep();
    clockSpy = jest.spyOn(Date, 'now');
  });

  afterEach(() => clockSpy.mockRestore());

  it('is a countdown at first', () => {
    expect(screen.getByText(/^Resend code in \d+ s$/)).toBeVisible();
  });

  it('requests another code after 30 seconds', async () => {
    advanceClock(30);

    await pressButton('Resend code');

    await screen.findByText('We sent you a new code.');
    expect(mockApi.listRequests('POST /auth/code')).toHaveLength(2);
  });

  it('restarts the countdown', async () => {
    advanceClock(30);

    await pressButton('Resend code');

    expect(await screen.findByText(/^Resend code in \d+ s$/)).toBeVisible();
  });
});
