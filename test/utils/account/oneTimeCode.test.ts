import { parseCodeInput } from '@/utils/account/oneTimeCode';

it.each([
  ['a typed digit', '12', '123', '123'],
  ['a deleted digit', '123', '12', '12'],
  ['a typed letter', '12', '12a', '12'],
  ['a seventh digit', '123456', '1234567', '123456'],
  ['a pasted code with a space', '', '123 456', '123456'],
  ['a pasted message', '', 'Valid for 10 minutes: 654321 is your Deskari code.', '654321'],
  ['a code pasted after typed digits', '12', '12654321', '654321'],
])('parses %s', (_case, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
