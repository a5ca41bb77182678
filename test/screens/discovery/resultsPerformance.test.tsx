import { screen, waitFor } from '@testing-library/react-native';

import type { SpaceCardProps } from '@/components/spaces/spaceCardProps';
import { queryClient } from '@/query/queryClient';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { renderResults } from '../../support/discovery';
import { pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';

const mockRenderedCardNames = new Set<string>();

// A Profiler reports a render of the card or of any component inside it.
jest.mock('@/components/spaces/SpaceCard', () => {
  const { Profiler } = jest.requireActual('react');
  const actualModule = jest.requireActual('@/components/spaces/SpaceCard');
  return {
    ...actualModule,
    SpaceCard: (props: SpaceCardProps) => (
      <Profiler id={props.space.name} onRender={(name: string) => mockRenderedCardNames.add(name)}>
        <actualModule.SpaceCard {...props} />
      </Profiler>
    ),
  };
});

async function waitForIdleNetwork() {
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
}

it.each([
  ['button', 'Save Neem Court'],
  ['checkbox', 'Compare Neem Court'],
] as const)('re-renders no other card when the %s "%s" is pressed', async (role, name) => {
  await renderResults({ user: buildUser() });
  await waitForIdleNetwork();
  await screen.findByText('Monsoon Desk');
  mockRenderedCardNames.clear();

  await pressControl(role, name);

  await waitForIdleNetwork();
  expect([...mockRenderedCardNames]).toEqual(['Neem Court']);
});

it('renders a reopened list before any request resolves', async () => {
  await renderResults();
  await pressButton('Back');
  await queryClient.invalidateQueries({ refetchType: 'none' });
  mockApi.deferResponse('GET /spaces');

  await pressButton('All spaces');

  expect(await screen.findAllByTestId('space-card')).toHaveLength(3);
});
