import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { apiClient } from '@/api/client';
import { collectPushes } from '@/listeners/collectPushes';
import { collectPushesInBackground } from '@/listeners/collectPushesInBackground';
import { RealtimeListener } from '@/listeners/RealtimeListener';
import { endSession, useSessionStore } from '@/store/session.store';

import { buildUser } from '../../dev/mock-api/records/auth';
import { buildPush } from '../../dev/mock-api/records/notifications';
import { createFakeServices } from '../support/fakes';
import { mockApi } from '../support/mockApi';
import { signIn } from '../support/renderApp';
import { openThread, renderListener } from '../support/renderListener';

const push = buildPush({ enquiryId: 'enquiry-1' });

beforeEach(() => {
  mockApi.records.pushes = [push];
});

describe('collectPushes', () => {
  it('acknowledges a displayed push', async () => {
    const { notifications } = await renderListener(null);

    await collectPushes(notifications);

    expect(mockApi.records.pushes).toEqual([]);
  });

  it('does not acknowledge a push that failed to display', async () => {
    const { notifications } = await renderListener(null);
    jest.spyOn(notifications, 'display').mockRejectedValue(new Error('display failed'));

    await expect(collectPushes(notifications)).rejects.toThrow('display failed');

    expect(mockApi.records.pushes).toEqual([push]);
  });

  it('displays a push once for concurrent calls', async () => {
    const { notifications } = await renderListener(null);
    const display = jest.spyOn(notifications, 'display');

    await Promise.all([collectPushes(notifications), collectPushes(notifications)]);

    expect(display).toHaveBeenCalledTimes(1);
  });

  it('displays a push once when its acknowledgement is lost', async () => {
    const { notifications } = await renderListener(null);
    const display = jest.spyOn(notifications, 'display');
    mockApi.dropConnection('DELETE /pushes/:id');
    await collectPushes(notifications);

    await collectPushes(notifications);

    expect(display).toHaveBeenCalledTimes(1);
  });

  it('collects every page', async () => {
    const { notifications } = await renderListener(null);
    mockApi.records.pushes = [push, buildPush()];
    const restoreRoute = mockApi.overrideRoute('GET /pushes', (_request, response) => {
      restoreRoute();
      response.json({ items: [push], nextCursor: 'cursor-1' });
    });

    await collectPushes(notifications);

    expect(notifications.displayed).toHaveLength(2);
  });

  it.each([
    { openEnquiryId: 'enquiry-1', isFocused: true, expectedCount: 0 },
    { openEnquiryId: 'enquiry-1', isFocused: false, expectedCount: 1 },
    { openEnquiryId: 'enquiry-2', isFocused: true, expectedCount: 1 },
  ])(
    'displays $expectedCount push for enquiry-1 with $openEnquiryId open (focused: $isFocused)',
    async ({ openEnquiryId, isFocused, expectedCount }) => {
      const { notifications } = await renderListener(null);
      openThread(openEnquiryId);
      focusManager.setFocused(isFocused);

      await collectPushes(notifications);

      expect(notifications.displayed).toHaveLength(expectedCount);
    },
  );

  it('displays nothing without the permission', async () => {
    const { notifications } = await renderListener(null);
    notifications.permission = 'denied';

    await collectPushes(notifications);

    expect(notifications.displayed).toEqual([]);
  });

  it('displays nothing from a response that arrives after sign-out', async () => {
    const services = await renderListener(null);
    mockApi.overrideRoute('GET /pushes', async (_request, response) => {
      await endSession(services);
      response.json({ items: [push], nextCursor: null });
    });

    await act(() => collectPushes(services.notifications));

    expect(services.notifications.displayed).toEqual([]);
  });
});

describe('a running app', () => {
  it('displays the pending pushes on connecting', async () => {
    const { notifications } = await renderListener(<RealtimeListener />);

    await waitFor(() => expect(notifications.displayed).toEqual([push]));
  });

  it('displays a push that the socket announces', async () => {
    const { notifications } = await renderListener(<RealtimeListener />);
    await waitFor(() => expect(mockApi.records.pushes).toEqual([]));
    const newPush = buildPush();
    mockApi.records.pushes = [newPush];

    mockApi.socketServer.emit('push:pending', {});

    await waitFor(() => expect(notifications.displayed).toEqual([push, newPush]));
  });
});

describe('collectPushesInBackground', () => {
  it('displays the pending pushes in a process that has not restored its session', async () => {
    const services = createFakeServices();
    services.notifications.permission = 'granted';
    await signIn(services, buildUser());
    useSessionStore.setState({ token: null, isRestored: false });
    apiClient.defaults.baseURL = undefined;

    await collectPushesInBackground(services, mockApi.url);

    expect(services.notifications.displayed).toEqual([push]);
  });

  it('sends no request for a guest', async () => {
    await collectPushesInBackground(createFakeServices(), mockApi.url);

    expect(mockApi.listRequests('GET /pushes')).toEqual([]);
  });
});
