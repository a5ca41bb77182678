import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { enquiryKeys } from '@/hooks/enquiries/enquiryKeys';
import { RealtimeListener } from '@/listeners/RealtimeListener';
import { queryClient } from '@/query/queryClient';
import { endSession } from '@/store/session.store';

import { mockApi } from '../support/mockApi';
import { renderListener } from '../support/renderListener';

const CACHED_ENQUIRY_IDS = ['enquiry-1', 'enquiry-2'];

async function renderWithCachedEnquiries() {
  const services = await renderListener(<RealtimeListener />);
  await waitFor(() => expect(mockApi.listRequests('GET /pushes')).toHaveLength(1));
  for (const id of CACHED_ENQUIRY_IDS) queryClient.setQueryData(enquiryKeys.detail(id), { id });
  return services;
}

function listSockets() {
  return [...mockApi.socketServer.sockets.sockets.values()];
}

function listInvalidatedIds() {
  return CACHED_ENQUIRY_IDS.filter((id) => queryClient.getQueryState(enquiryKeys.detail(id))?.isInvalidated);
}

function refuseNextHandshake(errorCode) {
  const handleHandshake = jest
    .fn((_socket, next) => next())
    .mockImplementationOnce((_socket, next) => next(new Error(errorCode)));
  mockApi.socketServer.use(handleHandshake);
  return handleHandshake;
}

it('authenticates with the session token', async () => {
  await renderWithCachedEnquiries();

  const [socket] = listSockets();
  expect(socket?.handshake.auth).toEqual({ token: mockApi.records.sessions[0]?.token });
});

it('invalidates only the enquiry that changed', async () => {
  await renderWithCachedEnquiries();

  mockApi.socketServer.emit('enquiry:changed', { enquiryId: 'enquiry-2' });

  await waitFor(() => expect(listInvalidatedIds()).toEqual(['enquiry-2']));
});

it('invalidates every enquiry after a reconnect', async () => {
  await renderWithCachedEnquiries();

  for (const socket of listSockets()) socket.conn.close();

  await waitFor(() => expect(listInvalidatedIds()).toEqual(['enquiry-1', 'enquiry-2']));
});

it('invalidates every enquiry on a return to the foreground', async () => {
  await renderWithCachedEnquiries();
  focusManager.setFocused(false);

  focusManager.setFocused(true);

  expect(listInvalidatedIds()).toEqual(['enquiry-1', 'enquiry-2']);
});

it('connects after a server fault has refused the first handshake', async () => {
  const handleHandshake = refuseNextHandshake('internal_error');

  await renderListener(<RealtimeListener />);
  await waitFor(() => expect(listSockets()).toHaveLength(1));

  expect(handleHandshake).toHaveBeenCalledTimes(2);
});

it('refetches the user when the handshake refuses the token', async () => {
  refuseNextHandshake('unauthenticated');
  const invalidateSpy = jest.spyOn(queryClient, 'invalidateQueries');

  await renderListener(<RealtimeListener />);

  await waitFor(() => expect(invalidateSpy).toHaveBeenCalledWith({ queryKey: ['currentUser'] }));
});

it('disconnects on sign-out', async () => {
  const services = await renderWithCachedEnquiries();

  await act(() => endSession(services));

  await waitFor(() => expect(listSockets()).toHaveLength(0));
});
