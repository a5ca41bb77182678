import { screen, waitFor } from '@testing-library/react-native';

import type { Schema } from '@/api/types';

import { buildSpace } from '../../dev/mock-api/records/discovery';
import { pressButton } from './interactions';
import { mockApi } from './mockApi';
import { renderScreen } from './renderApp';

export function createSpaces(spaceCount: number) {
  mockApi.records.spaces = Array.from({ length: spaceCount }, (_, index) =>
    buildSpace({ name: `Space ${index + 1}` }),
  );
}

export function stubEmptySearch(relaxations: Schema<'Relaxation'>[] = []) {
  return mockApi.stubResponse('GET /spaces', { items: [], nextCursor: null, totalCount: 0, relaxations });
}

function listSearchQueries() {
  return mockApi.listRequests('GET /spaces').map(({ query }) => query);
}

export async function expectSearchRequest(params: Record<string, string>) {
  await waitFor(() => expect(listSearchQueries()).toContainEqual(expect.objectContaining(params)));
}

export async function renderResults(options?: Parameters<typeof renderScreen<'Results'>>[1]) {
  const app = await renderScreen('Results', options);
  await screen.findAllByTestId('space-card');
  return app;
}

export async function renderResultsMap() {
  const app = await renderResults();
  await pressButton('Map');
  await waitFor(() => expect(screen.queryByText('Searching…')).not.toBeOnTheScreen());
  return app;
}
