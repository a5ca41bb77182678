import { act, screen, waitFor } from '@testing-library/react-native';

import { invalidateCurrentUser } from '@/hooks/profile/useProfile';
import { savedKeys } from '@/hooks/saved/useSavedSpaces';
import { navigationRef } from '@/navigation/navigationRef';
import { queryClient } from '@/query/queryClient';
import { useSessionStore } from '@/store/session.store';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { fillField } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen, waitForRoute } from '../../support/renderApp';

async function revokeSession() {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  mockApi.expireSessions();
  void invalidateCurrentUser();
  await waitForRoute('SignIn');
}

async function continueAsGuest() {
  await act(async () => navigationRef.goBack());
  await waitFor(() => expect(useSessionStore.getState().user).toBeNull());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

it('clears the displayed notifications', async () => {
  const { services } = await renderScreen('Profile', { user: buildUser() });
  await services.notifications.display({ id: 'push', enquiryId: 'enquiry', title: 'Reply', body: 'Hello' });

  await revokeSession();

  expect(services.notifications.displayed).toEqual([]);
});

describe('when Sign in is dismissed', () => {
  it('removes the account’s cached data', async () => {
    await renderScreen('Saved', { user: buildUser() });
    await revokeSession();

    await continueAsGuest();

    const savedQueries = queryClient.getQueriesData({ queryKey: savedKeys.all });
    expect(savedQueries.filter(([, data]) => data !== undefined)).toEqual([]);
  });

  it('keeps the filled enquiry form', async () => {
    const params = { spaceId: mockApi.records.spaces[0].id };
    await renderScreen('EnquiryForm', { params, user: buildUser() });
    await screen.findByLabelText('Message (optional)');
    fillField('Message (optional)', 'Is there parking?');
    await revokeSession();

    await continueAsGuest();

    expect(await screen.findByLabelText('Message (optional)')).toHaveDisplayValue('Is there parking?');
  });
});
