import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen, waitForRoute } from '../../support/renderApp';

it.each([
  ['operator', 1],
  ['seeker', 0],
] as const)('shows the %s role %i warnings about paused spaces', async (role, expectedCount) => {
  await renderScreen('DeleteAccount', { user: buildUser({ role }) });

  await screen.findByText('What stays');
  expect(screen.queryAllByText('Your spaces, paused')).toHaveLength(expectedCount);
});

describe('the confirmation', () => {
  beforeEach(async () => {
    await renderScreen('DeleteAccount', { user: buildUser() });
    await pressButton('Delete my account');
  });

  it('leads to the signed-out Profile when accepted', async () => {
    await pressButton('Delete for good');

    await waitForRoute('Profile');
    expect(screen.getByText('Make Deskari yours')).toBeVisible();
  });

  it('sends nothing when declined', async () => {
    await pressButton('Keep my account');

    expect(mockApi.listRequests('DELETE /me')).toEqual([]);
  });

  it('shows why the deletion failed', async () => {
    mockApi.dropConnection('DELETE /me');

    await pressButton('Delete for good');

    expect(await screen.findByText(/^We can’t reach Deskari/)).toBeOnTheScreen();
  });
});
