import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { fillField, pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen, waitForRoute } from '../../support/renderApp';

beforeEach(async () => {
  await renderScreen('Profile', { user: buildUser() });
  await pressButton('Edit profile');
});

it('shows the saved name on Profile', async () => {
  fillField('Name', 'Meera Menon');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Meera Menon' })).toBeVisible();
});

it.each([
  ['091234-56789', '+919123456789'],
  [' ', null],
])('sends the contact number "%s" as %s', async (text, phone) => {
  fillField('Contact number (optional)', text);

  await pressButton('Save');

  await waitForRoute('Profile');
  expect(mockApi.listRequests('PATCH /me')).toMatchObject([
    { body: { name: 'Meera Nair', company: 'Kite Labs', phone } },
  ]);
});

it.each([
  ['Name', ' ', /Enter your name/],
  ['Company (optional)', 'a'.repeat(101), /Keep it to 100 characters/],
  ['Contact number (optional)', '12345', /Enter a 10-digit Indian mobile number/],
])('rejects an invalid %s inline', async (label, text, expectedError) => {
  fillField(label, text);

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
});

it('keeps the input when saving fails', async () => {
  mockApi.dropConnection('PATCH /me');
  fillField('Name', 'Meera Menon');

  await pressButton('Save');

  await screen.findByText(/We can’t reach Deskari/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Meera Menon');
});

it('asks before discarding a change', async () => {
  fillField('Name', 'Meera Menon');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('hides the profile when an expired session is not renewed', async () => {
  mockApi.stubError('PATCH /me', 401, 'unauthenticated');
  await pressButton('Save');

  await pressButton('Close');

  expect(await screen.findByText('Make Deskari yours')).toBeVisible();
});
