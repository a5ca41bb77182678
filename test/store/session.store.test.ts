import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '@/query/queryClient';
import { createPersistedStore } from '@/store/persistedStore';
import {
  endSession,
  startSession,
  suspendSession,
  updateSessionUser,
  useSessionStore,
} from '@/store/session.store';

import { buildUser } from '../../dev/mock-api/records/auth';
import { createFakeServices } from '../support/fakes';

const accountStore = createPersistedStore({ name: 'testAccount', scope: 'account' }, () => ({ draft: '' }));
const deviceStore = createPersistedStore({ name: 'testDevice', scope: 'device' }, () => ({ cityId: '' }));

async function createSessionWithData() {
  const services = createFakeServices();
  const user = buildUser();
  await startSession(services, { token: 'token-1', user });
  accountStore.setState({ draft: 'Is parking included?' });
  deviceStore.setState({ cityId: 'pune' });
  queryClient.setQueryData(['saved'], ['Banyan Works']);
  return { services, user };
}

function getAccountData() {
  return { draft: accountStore.getState().draft, saved: queryClient.getQueryData(['saved']) };
}

describe('startSession', () => {
  it('writes the token to secure storage', async () => {
    const { services } = await createSessionWithData();

    expect(services.secureStorage.items.get('sessionToken')).toBe('token-1');
  });

  it('keeps the token out of AsyncStorage', async () => {
    await createSessionWithData();

    expect(await AsyncStorage.getItem('session')).not.toContain('token-1');
  });

  it('keeps the draft of a guest', async () => {
    accountStore.setState({ draft: 'Typed as a guest' });

    await startSession(createFakeServices(), { token: 'token-1', user: buildUser() });

    expect(accountStore.getState().draft).toBe('Typed as a guest');
  });

  it('keeps the data of an expired session for the same account', async () => {
    const { services, user } = await createSessionWithData();
    suspendSession();

    await startSession(services, { token: 'token-2', user });

    expect(getAccountData()).toEqual({ draft: 'Is parking included?', saved: ['Banyan Works'] });
  });

  it('clears the data of an expired session for a different account', async () => {
    const { services } = await createSessionWithData();
    suspendSession();

    await startSession(services, { token: 'token-2', user: buildUser() });

    expect(getAccountData()).toEqual({ draft: '', saved: undefined });
  });
});

describe('endSession', () => {
  it('removes the token from secure storage', async () => {
    const { services } = await createSessionWithData();

    await endSession(services);

    expect(services.secureStorage.items.has('sessionToken')).toBe(false);
  });

  it('clears the data of the account', async () => {
    const { services } = await createSessionWithData();

    await endSession(services);

    expect(getAccountData()).toEqual({ draft: '', saved: undefined });
  });

  it('leaves nothing of the account in AsyncStorage', async () => {
    const { services } = await createSessionWithData();
    await AsyncStorage.setItem('queryCache', 'Banyan Works');

    await endSession(services);

    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedItems)).not.toMatch(/Meera|parking|Banyan/);
  });

  it('cancels displayed notifications', async () => {
    const { services } = await createSessionWithData();
    await services.notifications.display({ id: '1', enquiryId: '1', title: 'Banyan Works', body: 'Yes' });

    await endSession(services);

    expect(services.notifications.displayed).toEqual([]);
  });

  it('keeps device-scoped stores', async () => {
    const { services } = await createSessionWithData();

    await endSession(services);

    expect(deviceStore.getState().cityId).toBe('pune');
  });
});

describe('updateSessionUser', () => {
  it('replaces the signed-in user', async () => {
    const { user } = await createSessionWithData();

    updateSessionUser({ ...user, name: 'Asha Rao' });

    expect(useSessionStore.getState().user?.name).toBe('Asha Rao');
  });

  it('ignores a user who has signed out', async () => {
    const { services, user } = await createSessionWithData();
    await endSession(services);

    updateSessionUser(user);

    expect(useSessionStore.getState().user).toBeNull();
  });
});
