import { act, screen } from '@testing-library/react-native';

import { buildTurn } from '../../../dev/mock-api/records/assistant';
import { buildUser } from '../../../dev/mock-api/records/auth';
import { COMPOSER_LABEL, renderAssistant, sendText } from '../../support/assistant';
import { fillField, pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { completeSignIn, getCurrentRoute, renderScreen, waitForRoute } from '../../support/renderApp';

describe('opening', () => {
  it('opens from the bar on Home', async () => {
    await renderScreen('Home');

    await pressButton(/Ask the assistant/);

    expect(getCurrentRoute()?.name).toBe('Assistant');
  });

  it('shows the examples after a guest signs in', async () => {
    const { services } = await renderScreen('Assistant');

    await pressButton('Sign in');
    await completeSignIn(services, buildUser());

    expect(await screen.findByText('A hot desk for a day in Bengaluru')).toBeOnTheScreen();
  });

  it('shows earlier turns', async () => {
    mockApi.records.assistantTurns = [buildTurn({ input: 'Desks for six' })];

    await renderAssistant();

    expect(screen.getByText('Desks for six')).toBeOnTheScreen();
  });

  it('offers a retry when the history fails to load', async () => {
    const restoreRoute = mockApi.stubError('GET /assistant/turns', 500, 'internal_error');
    await renderScreen('Assistant', { user: buildUser() });
    await screen.findByText('Couldn’t load your searches');
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByText('What do you need?')).toBeOnTheScreen();
  });
});

describe('pending turn', () => {
  it('shows the thinking state', async () => {
    mockApi.deferResponse('POST /assistant');
    await renderAssistant();

    await sendText('A cabin for 4');

    expect(await screen.findByText('Finding spaces for you…')).toBeOnTheScreen();
  });

  it('disables a second request', async () => {
    mockApi.deferResponse('POST /assistant');
    await renderAssistant();
    await sendText('A cabin for 4');
    await screen.findByText('Finding spaces for you…');

    fillField(COMPOSER_LABEL, 'with parking');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe.each([
  ['a model failure', () => mockApi.stubError('POST /assistant', 503, 'assistant_unavailable')],
  ['a dropped connection', () => mockApi.dropConnection('POST /assistant')],
])('%s', (_name, stubFailure) => {
  it('says that the assistant is unavailable', async () => {
    stubFailure();
    await renderAssistant();

    await sendText('A cabin for 4');

    expect(await screen.findByText('Assistant unavailable, try again')).toBeOnTheScreen();
  });

  it('keeps the text', async () => {
    stubFailure();
    await renderAssistant();

    await sendText('A cabin for 4');

    await screen.findByRole('alert');
    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('A cabin for 4');
  });
});

it('withholds unsent text from the next account', async () => {
  const services = await renderAssistant();
  mockApi.expireSessions();
  await sendText('A cabin for 4');

  await completeSignIn(services, buildUser());
  await waitForRoute('Home');
  await pressButton(/Ask the assistant/);

  await screen.findByText('What do you need?');
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('');
});

describe.each([
  { name: 'offline', isOnline: false, turnCount: 30, reason: 'Go online to ask the assistant.' },
  { name: 'at the limit', isOnline: true, turnCount: 0, reason: /You get more at midnight/ },
])('$name', ({ isOnline, turnCount, reason }) => {
  async function renderBlockedAssistant() {
    mockApi.records.remainingTurnCount = turnCount;
    const { network } = await renderAssistant();
    act(() => network.setOnline(isOnline));
  }

  it('gives the reason', async () => {
    await renderBlockedAssistant();

    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it.each([
    ['Send', 'A cabin for 4'],
    ['Record a voice request', ''],
  ])('disables %s', async (name, draft) => {
    await renderBlockedAssistant();

    fillField(COMPOSER_LABEL, draft);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
