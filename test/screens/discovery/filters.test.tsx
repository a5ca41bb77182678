import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateFilters } from '@/store/search.store';

import { createSpaces, expectSearchRequest, renderResults } from '../../support/discovery';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';

const APPLY_BUTTON_NAME = /^Show .*spaces?$/;

async function renderFilters() {
  await renderResults();
  await pressButton(/^Filters/);
}

function fillInvertedBudget() {
  fillField('Minimum', '70,000');
  fillField('Maximum', '60,000');
}

it('searches with every applied filter', async () => {
  await renderFilters();
  fillField('Team size', '6');
  fillField('Minimum', '10,000');
  fillField('Maximum', '₹60,000');
  await pressControl('checkbox', 'Indiranagar');
  await pressControl('checkbox', 'Koramangala');
  await pressControl('checkbox', 'Private cabin');
  await pressControl('radio', '4.5+');
  await pressControl('checkbox', 'Parking');

  await pressButton(APPLY_BUTTON_NAME);

  await expectSearchRequest({
    sort: 'relevance',
    teamSize: '6',
    budgetMinInr: '10000',
    budgetMaxInr: '60000',
    localities: 'Indiranagar,Koramangala',
    types: 'private_office',
    minRating: '4.5',
    amenities: 'parking',
  });
});

it('updates the count on the apply button as the draft changes', async () => {
  await renderFilters();
  await screen.findByText('Show 3 spaces');
  createSpaces(1);

  await pressControl('checkbox', 'Parking');

  expect(await screen.findByText('Show 1 space')).toBeVisible();
});

it.each([
  ['Team size', '6', true],
  ['Maximum', '60,000', false],
])(
  'offline, a change of %s to %s sets the apply button’s disabled state to %s',
  async (label, text, disabled) => {
    await renderFilters();
    act(() => onlineManager.setOnline(false));

    fillField(label, text);

    expect(await screen.findByRole('button', { name: APPLY_BUTTON_NAME, disabled })).toBeOnTheScreen();
  },
);

it('applies the filters when the count cannot be fetched', async () => {
  await renderResults();
  mockApi.dropConnection('GET /spaces');
  await pressButton('Filters');
  fillField('Team size', '6');

  await pressButton('Show spaces');

  expect(await screen.findByRole('button', { name: 'Remove 6 people' })).toBeVisible();
});

it('shows an inline error for a minimum above the maximum', async () => {
  await renderFilters();

  fillInvertedBudget();

  expect(await screen.findByText('Can’t be less than the minimum')).toBeVisible();
});

it('disables the apply button for an invalid budget', async () => {
  await renderFilters();

  fillInvertedBudget();

  expect(screen.getByRole('button', { name: APPLY_BUTTON_NAME })).toBeDisabled();
});

it('applies a budget after its minimum is corrected', async () => {
  await renderFilters();
  fillInvertedBudget();
  fillField('Minimum', '7,000');

  await pressButton(APPLY_BUTTON_NAME);

  expect(await screen.findByText('₹7,000 – ₹60,000')).toBeVisible();
});

it('formats an amount on blur', async () => {
  await renderFilters();
  fillField('Maximum', '120000');

  fireEvent(screen.getByLabelText('Maximum'), 'blur');

  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue('₹1,20,000');
});

it('applies no filter after Reset', async () => {
  updateFilters({ teamSize: 6, budgetMaxInr: 60_000, types: ['hot_desk'], minRating: 4 });
  await renderFilters();
  await pressButton('Reset');

  await pressButton(APPLY_BUTTON_NAME);

  expect(await screen.findByRole('button', { name: 'Filters' })).toBeVisible();
});

it('discards the draft when the sheet is dismissed', async () => {
  await renderFilters();
  await pressControl('checkbox', 'Parking');

  await pressButton('Dismiss');

  await pressButton('Filters');
  expect(screen.getByRole('checkbox', { name: 'Parking' })).not.toBeChecked();
});

it('reveals the collapsed options on request', async () => {
  await renderFilters();

  await pressButton('+ 10 more');

  expect(screen.getByRole('checkbox', { name: 'Lockers' })).toBeVisible();
});

it('expands a group whose selection would be hidden', async () => {
  updateFilters({ amenities: ['lockers'] });

  await renderFilters();

  expect(screen.getByRole('checkbox', { name: 'Lockers' })).toBeChecked();
});
