import { screen } from '@testing-library/react-native';

import { MOCK_SIGN_IN_CODE } from '../../dev/mock-api/records/auth';
import { fillField, pressButton } from './interactions';

export async function submitPhoneNumber(text = '98765 43210') {
  await screen.findByLabelText('Mobile number');
  fillField('Mobile number', text);
  await pressButton('Send code');
}

export function findCodeField() {
  return screen.findByLabelText('6-digit code');
}

export async function enterCode(code = MOCK_SIGN_IN_CODE) {
  await findCodeField();
  fillField('6-digit code', code);
}

/** Verifies +91 98765 43210, the identity of `buildUser()`. */
export async function completeCodeForms() {
  await submitPhoneNumber();
  await enterCode();
}
