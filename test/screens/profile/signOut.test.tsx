import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { updateProfile } from '@/api/user.api';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen, signIn } from '../../support/renderApp';

async function confirmSignOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByText('Make Deskari yours');
}

it('revokes the token', async () => {
  await renderScreen('Profile', { user: buildUser() });

  await confirmSignOut();

  await waitFor(() => expect(mockApi.records.sessions).toEqual([]));
});

it('clears the displayed notifications', async () => {
  const { services } = await renderScreen('Profile', { user: buildUser() });
  await services.notifications.display({ id: 'push', enquiryId: 'enquiry', title: 'Reply', body: 'Hello' });

  await confirmSignOut();

  expect(services.notifications.displayed).toEqual([]);
});

it('rejects a response that arrives after the sign-out', async () => {
  mockApi.dropConnection('POST /auth/sign-out');
  const releaseResponse = mockApi.deferResponse('PATCH /me');
  await renderScreen('Profile', { user: buildUser() });
  const pendingUpdate = updateProfile({ name: 'Asha Rao' });
  await confirmSignOut();

  releaseResponse();

  await act(() => expect(pendingUpdate).rejects.toThrow('signed out before /me responded'));
});

it('revokes the token of an offline sign-out on reconnect', async () => {
  const { services } = await renderScreen('Profile', { user: buildUser() });
  act(() => services.network.setOnline(false));
  await confirmSignOut();
  expect(mockApi.records.sessions).toHaveLength(1);

  act(() => services.network.setOnline(true));

  await waitFor(() => expect(mockApi.records.sessions).toEqual([]));
});

it('keeps the next account’s token when it retries a revocation', async () => {
  const nextUser = buildUser();
  const restoreRoute = mockApi.dropConnection('POST /auth/sign-out');
  const { services } = await renderScreen('Profile', { user: buildUser() });
  await confirmSignOut();
  await waitFor(() => expect(mockApi.listRequests('POST /auth/sign-out')).toHaveLength(1));
  await act(() => signIn(services, nextUser));
  restoreRoute();

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(mockApi.records.sessions).toMatchObject([{ userId: nextUser.id }]));
});

it('discards a token that the server no longer accepts', async () => {
  mockApi.stubError('POST /auth/sign-out', 401, 'unauthenticated');
  const { services } = await renderScreen('Profile', { user: buildUser() });

  await confirmSignOut();

  await waitFor(() => expect([...services.secureStorage.items.keys()]).toEqual(['deviceToken']));
});
