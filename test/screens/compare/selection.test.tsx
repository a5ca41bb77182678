import { screen } from '@testing-library/react-native';

import { replaceCompareSet } from '@/store/compare.store';

import { buildSpace } from '../../../dev/mock-api/records/discovery';
import { renderResults } from '../../support/discovery';
import { pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderSpaceDetail } from '../../support/spaces';

function selectOtherSpaces(spaceCount: number) {
  replaceCompareSet(Array.from({ length: spaceCount }, (_, index) => buildSpace({ name: `Space ${index}` })));
}

it('counts a checked card in the tray', async () => {
  await renderResults();

  await pressControl('checkbox', 'Compare Neem Court');

  expect(screen.getByText('1 of 4 selected')).toBeOnTheScreen();
});

it('hides the tray when its last card is unchecked', async () => {
  await renderResults();
  await pressControl('checkbox', 'Compare Neem Court');

  await pressControl('checkbox', 'Compare Neem Court');

  expect(screen.queryByText(/of 4 selected/)).not.toBeOnTheScreen();
});

it('disables Compare for a single space', async () => {
  selectOtherSpaces(1);

  await renderResults();

  expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
});

it('rejects a fifth space with a toast', async () => {
  selectOtherSpaces(4);
  await renderResults();

  await pressControl('checkbox', 'Compare Neem Court');

  expect(screen.getByText('Compare holds up to 4')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Compare Neem Court' })).not.toBeChecked();
});

it('restores a cleared selection on Undo', async () => {
  selectOtherSpaces(3);
  await renderResults();
  await pressButton('Clear compare selection');
  expect(screen.queryByText('3 of 4 selected')).not.toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByText('3 of 4 selected')).toBeOnTheScreen();
});

it('renders the comparison of checked cards before any request resolves', async () => {
  mockApi.deferResponse('GET /space-summaries');
  await renderResults();
  await pressControl('checkbox', 'Compare Banyan Works');
  await pressControl('checkbox', 'Compare Neem Court');

  await pressButton('Compare');

  expect(screen.getByText('₹10,030')).toBeOnTheScreen();
});

it('offers the comparison on a detail once it adds a second space', async () => {
  selectOtherSpaces(1);
  await renderSpaceDetail();

  await pressButton('Add to compare');

  expect(screen.getByRole('button', { name: 'Compare 2 spaces' })).toBeOnTheScreen();
});
