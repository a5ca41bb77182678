import { screen } from '@testing-library/react-native';

import { buildIdentity, buildUser } from '../../../dev/mock-api/records/auth';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen, waitForRoute } from '../../support/renderApp';
import { completeCodeForms } from '../../support/signInForm';

function renderSignInNumbers(identifiers) {
  const user = buildUser({ identities: identifiers.map(buildIdentity) });
  return renderScreen('Identities', { params: { kind: 'phone' }, user });
}

it('lists a number once its code is verified', async () => {
  await renderSignInNumbers(['meera@example.com']);
  await pressButton('Add mobile number');

  await completeCodeForms();

  await waitForRoute('Identities');
  expect(screen.getByText('+91 98765 43210')).toBeVisible();
});

it('says when another account holds the number', async () => {
  mockApi.stubError('POST /me/identities', 409, 'identity_taken');
  await renderSignInNumbers(['meera@example.com']);
  await pressButton('Add mobile number');

  await completeCodeForms();

  expect(await screen.findByText(/^Another Deskari account already uses this/)).toBeVisible();
});

it('removes a number after confirmation', async () => {
  await renderSignInNumbers(['meera@example.com', '+919876543210']);
  await pressButton('Remove +91 98765 43210');

  await pressButton('Remove');

  expect(await screen.findByText('Sign in by SMS')).toBeVisible();
});

it('shows why a removal was refused', async () => {
  mockApi.stubError('DELETE /me/identities/:id', 409, 'last_identity');
  await renderSignInNumbers(['meera@example.com', '+919876543210']);
  await pressButton('Remove +91 98765 43210');

  await pressButton('Remove');

  expect(await screen.findByText(/^Keep at least one number/)).toBeOnTheScreen();
});

it('offers no removal of the only identity', async () => {
  await renderSignInNumbers(['+919876543210']);

  await screen.findByText('+91 98765 43210');
  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});
