import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { SpaceCard } from '@/components/spaces/SpaceCard';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { buildSpace } from '../../../dev/mock-api/records/discovery';
import { createFakeServices } from '../../support/fakes';
import { pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { signIn } from '../../support/renderApp';
import { renderWithProviders } from '../../support/renderWithProviders';

const FIRST_SPACE = buildSpace({ name: 'Banyan Works' });
const SECOND_SPACE = buildSpace({ name: 'Neem Court' });

/** A press gives the same card instance another space, as FlashList does when it recycles a cell. */
function RecycledCard() {
  const [space, setSpace] = useState(FIRST_SPACE);
  return <SpaceCard space={space} plan="monthly" onPress={() => setSpace(SECOND_SPACE)} />;
}

it('does not keep the saved state of the previous space when recycled', async () => {
  mockApi.records.savedSpaceIds = [FIRST_SPACE.id];
  await signIn(createFakeServices(), buildUser());
  renderWithProviders(<RecycledCard />);
  await screen.findByRole('button', { name: 'Remove Banyan Works from saved' });

  await pressButton('Banyan Works');

  expect(screen.getByRole('button', { name: 'Save Neem Court' })).toBeVisible();
});

it('does not keep the compare state of the previous space when recycled', async () => {
  renderWithProviders(<RecycledCard />);
  await pressControl('checkbox', 'Compare Banyan Works');

  await pressButton('Banyan Works');

  expect(screen.getByRole('checkbox', { name: 'Compare Neem Court' })).not.toBeChecked();
});

// VoiceOver treats a button as one element and skips the controls inside it.
it.each(['Save Banyan Works', 'Compare Banyan Works'])('renders "%s" outside the card’s button', (label) => {
  renderWithProviders(<SpaceCard space={FIRST_SPACE} plan="monthly" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Banyan Works' })).not.toContainElement(
    screen.getByLabelText(label),
  );
});
