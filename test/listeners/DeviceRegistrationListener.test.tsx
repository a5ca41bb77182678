import { act, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceRegistrationListener } from '@/listeners/DeviceRegistrationListener';
import { endSession } from '@/store/session.store';

import { buildUser } from '../../dev/mock-api/records/auth';
import { mockApi } from '../support/mockApi';
import { signIn } from '../support/renderApp';
import { renderListener } from '../support/renderListener';

async function waitForRegistrations(expectedCount: number) {
  await waitFor(() => expect(mockApi.listRequests('POST /devices')).toHaveLength(expectedCount));
  return mockApi.listRequests('POST /devices').map(({ body }) => body);
}

it('registers a random device token', async () => {
  await renderListener(<DeviceRegistrationListener />);

  expect(await waitForRegistrations(1)).toEqual([
    { token: expect.stringMatching(/^[0-9a-f-]{36}$/), platform: Platform.OS },
  ]);
});

it('retries a failed registration', async () => {
  mockApi.stubError('POST /devices', 500, 'internal_error');

  await renderListener(<DeviceRegistrationListener />);

  const [firstAttempt, secondAttempt] = await waitForRegistrations(2);
  expect(secondAttempt).toEqual(firstAttempt);
});

it('registers the same token for the next account', async () => {
  const services = await renderListener(<DeviceRegistrationListener />);
  await waitForRegistrations(1);
  await act(() => endSession(services));

  await act(() => signIn(services, buildUser()));

  const [firstRegistration, secondRegistration] = await waitForRegistrations(2);
  expect(secondRegistration.token).toBe(firstRegistration.token);
});

it('schedules the background collection for a signed-in user', async () => {
  const { pushCollectionTask } = await renderListener(<DeviceRegistrationListener />);
  await waitForRegistrations(1);

  expect(pushCollectionTask.isScheduled).toBe(true);
});

it('unschedules the background collection on sign-out', async () => {
  const services = await renderListener(<DeviceRegistrationListener />);
  await waitForRegistrations(1);

  await act(() => endSession(services));

  expect(services.pushCollectionTask.isScheduled).toBe(false);
});
