import AsyncStorage from '@react-native-async-storage/async-storage';

import { apiClient } from '@/api/client';
import { initializeApi } from '@/api/initializeApi';
import { useSessionStore } from '@/store/session.store';

import { buildUser } from '../../dev/mock-api/records/auth';
import { createSession } from '../../dev/mock-api/sessions';
import { createFakeServices } from '../support/fakes';
import { mockApi } from '../support/mockApi';

async function storeSession() {
  const services = createFakeServices();
  const { token, user } = createSession(mockApi.records, buildUser({ name: 'Asha Rao' }));
  await services.secureStorage.setItem('sessionToken', token);
  await AsyncStorage.setItem('session', JSON.stringify({ state: { user, accountId: user.id }, version: 0 }));
  return { services, apiUrl: mockApi.url };
}

describe('initializeApi', () => {
  it('authenticates requests without a React tree', async () => {
    await initializeApi(await storeSession());

    const response = await apiClient.get('/me');
    expect(response.data.name).toBe('Asha Rao');
  });

  it('restores the user while offline', async () => {
    const environment = await storeSession();
    environment.services.network.setOnline(false);

    await initializeApi(environment);

    expect(useSessionStore.getState().user?.name).toBe('Asha Rao');
  });

  it('starts as a guest when the token is missing', async () => {
    const environment = await storeSession();
    environment.services.secureStorage.items.clear();

    await initializeApi(environment);

    expect(useSessionStore.getState().user).toBeNull();
  });

  it('ignores the token of an earlier install', async () => {
    const environment = await storeSession();
    await AsyncStorage.clear();

    await initializeApi(environment);

    expect(useSessionStore.getState().token).toBeNull();
  });

  it('starts as a guest when the stored session is corrupt', async () => {
    const environment = await storeSession();
    await AsyncStorage.setItem('session', '{"state":');

    await initializeApi(environment);

    expect(useSessionStore.getState().user).toBeNull();
  });
});
