import { act, screen, waitFor } from '@testing-library/react-native';

import type { Schema } from '@/api/types';
import { updateFilters } from '@/store/search.store';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { completeSignIn, getCurrentRoute, renderScreen } from '../../support/renderApp';
import { createSpace, renderSpaceDetail } from '../../support/spaces';

const SAVE_LABEL = 'Save Banyan Works';
const REMOVE_LABEL = 'Remove Banyan Works from saved';
const SERVER_ERROR_TEXT = 'Something went wrong on our side. Please try again.';

async function renderSavedSpace(overrides: Partial<Schema<'SpaceDetail'>> = {}) {
  const space = createSpace(overrides);
  mockApi.records.savedSpaceIds = [space.id];
  const { services } = await renderScreen('Saved', { user: buildUser() });
  await screen.findByRole('button', { name: REMOVE_LABEL });
  return { space, services };
}

describe('list', () => {
  it('shows the account’s spaces after a guest signs in', async () => {
    mockApi.records.savedSpaceIds = [createSpace().id];
    const { services } = await renderScreen('Saved');

    await pressButton('Sign in');
    await completeSignIn(services, buildUser());

    expect(await screen.findByText('Banyan Works')).toBeOnTheScreen();
  });

  it('leads to Results when it is empty', async () => {
    await renderScreen('Saved', { user: buildUser() });

    await pressButton('Browse spaces');

    expect(getCurrentRoute()?.name).toBe('Results');
  });

  it('gives the reason when it fails to load', async () => {
    mockApi.stubError('GET /saved', 500, 'internal_error');

    await renderScreen('Saved', { user: buildUser() });

    expect(await screen.findByText(SERVER_ERROR_TEXT)).toBeOnTheScreen();
  });

  it('marks a paused space', async () => {
    await renderSavedSpace({ status: 'paused' });

    expect(screen.getByText('Not currently available')).toBeOnTheScreen();
  });

  it('shows the prices of the selected plan', async () => {
    await renderSavedSpace();

    await pressControl('radio', 'Day');

    expect(await screen.findByText('₹500 /day')).toBeOnTheScreen();
  });

  it('keeps the cached prices when the other plan is pressed offline', async () => {
    const { services } = await renderSavedSpace();
    act(() => services.network.setOnline(false));

    await pressControl('radio', 'Day');

    expect(screen.getByText('Go online to see day prices.')).toBeOnTheScreen();
    expect(screen.getByText('₹8,500 /month')).toBeOnTheScreen();
  });

  it('keeps the cached spaces when the team size is changed offline', async () => {
    const { services } = await renderSavedSpace();
    act(() => services.network.setOnline(false));

    await act(async () => updateFilters({ teamSize: 6 }));

    expect(screen.getByText('₹8,500 /month')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('fills the heart before the request resolves', async () => {
    mockApi.deferResponse('POST /saved');
    await renderSpaceDetail({}, buildUser());

    await pressButton(SAVE_LABEL);

    expect(await screen.findByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
  });

  it('empties the heart when the request fails', async () => {
    mockApi.stubError('POST /saved', 500, 'internal_error');
    await renderSpaceDetail({}, buildUser());
    mockApi.deferResponse('GET /saved/ids');

    await pressButton(SAVE_LABEL);

    await screen.findByText(SERVER_ERROR_TEXT);
    expect(await screen.findByRole('button', { name: SAVE_LABEL })).toBeOnTheScreen();
  });

  it('completes after a guest signs in', async () => {
    const { space, services } = await renderSpaceDetail();

    await pressButton(SAVE_LABEL);
    await completeSignIn(services, buildUser());

    await waitFor(() => expect(mockApi.records.savedSpaceIds).toEqual([space.id]));
  });

  it('sends a removal only after the pending save has resolved', async () => {
    const releaseSave = mockApi.deferResponse('POST /saved');
    const { space } = await renderSpaceDetail({}, buildUser());
    await pressButton(SAVE_LABEL);
    await pressButton(REMOVE_LABEL);

    releaseSave();

    await waitFor(() => expect(mockApi.listRequests(`DELETE /saved/${space.id}`)).toHaveLength(1));
    expect(mockApi.records.savedSpaceIds).toEqual([]);
  });
});

describe('removing', () => {
  it('removes the row before the request resolves', async () => {
    mockApi.deferResponse('DELETE /saved/:spaceId');
    await renderSavedSpace();

    await pressButton(REMOVE_LABEL);

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  it('restores the row on Undo', async () => {
    await renderSavedSpace();
    await pressButton(REMOVE_LABEL);
    await screen.findByText('Nothing saved yet');

    await pressButton('Undo');

    expect(await screen.findByText('Banyan Works')).toBeOnTheScreen();
  });

  it('restores the row while offline', async () => {
    const { services } = await renderSavedSpace();
    act(() => services.network.setOnline(false));

    await pressButton(REMOVE_LABEL);

    await screen.findByText('You’re offline. Connect to the internet and try again.');
    expect(await screen.findByRole('button', { name: REMOVE_LABEL })).toBeOnTheScreen();
  });
});
