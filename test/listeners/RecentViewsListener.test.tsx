import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/query/queryClient';
import { addLocalView, useRecentStore } from '@/store/recent.store';
import { updateFilters } from '@/store/search.store';

import { buildUser } from '../../dev/mock-api/records/auth';
import { pressButton } from '../support/interactions';
import { mockApi } from '../support/mockApi';
import { renderApp, signIn } from '../support/renderApp';
import { renderSpaceDetail } from '../support/spaces';

function recordView(spaceId: string) {
  addLocalView({ spaceId, viewedAt: '2027-01-04T06:30:00.000Z', filterSnapshot: {} });
}

function getLocalSpaceIds() {
  return useRecentStore.getState().localViews.map(({ spaceId }) => spaceId);
}

describe('for a guest', () => {
  it('shows an opened space on Home', async () => {
    await renderSpaceDetail();

    await pressButton('Back');

    expect(await screen.findByText('Continue where you left off')).toBeOnTheScreen();
  });

  it('keeps the last 20 views', () => {
    for (let index = 1; index <= 21; index += 1) recordView(`space-${index}`);

    expect(getLocalSpaceIds()).toHaveLength(20);
    expect(getLocalSpaceIds()).not.toContain('space-1');
  });

  it('moves a space that is opened again to the front', () => {
    for (const spaceId of ['space-1', 'space-2', 'space-1']) recordView(spaceId);

    expect(getLocalSpaceIds()).toEqual(['space-1', 'space-2']);
  });

  it('moves the views to the account on sign-in', async () => {
    const { space, services } = await renderSpaceDetail();

    await act(() => signIn(services, buildUser()));

    await waitFor(() => expect(getLocalSpaceIds()).toEqual([]));
    expect(mockApi.records.recentViews).toMatchObject([{ spaceId: space.id }]);
  });
});

describe('for a signed-in user', () => {
  it('uploads a view with the search that led to it', async () => {
    updateFilters({ teamSize: 6 });

    const { space } = await renderSpaceDetail({}, buildUser());

    const expectedView = {
      spaceId: space.id,
      filterSnapshot: { cityId: 'bengaluru', plan: 'monthly', teamSize: 6 },
    };
    await waitFor(() => expect(mockApi.records.recentViews).toMatchObject([expectedView]));
  });

  it('uploads an offline view on reconnect', async () => {
    const { services } = await renderApp({ user: buildUser() });
    act(() => services.network.setOnline(false));
    act(() => recordView('space-1'));

    act(() => services.network.setOnline(true));

    await waitFor(() => expect(mockApi.records.recentViews).toMatchObject([{ spaceId: 'space-1' }]));
  });

  it('keeps a view whose upload failed', async () => {
    mockApi.stubError('PUT /recent', 500, 'internal_error');

    const { space } = await renderSpaceDetail({}, buildUser());

    await waitFor(() => expect(queryClient.getMutationCache().findAll({ status: 'error' })).toHaveLength(1));
    expect(getLocalSpaceIds()).toEqual([space.id]);
  });
});
