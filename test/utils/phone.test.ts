import { formatPhoneNumber, parsePhoneNumber } from '@/utils/phone';

describe('parsePhoneNumber', () => {
  it.each([
    '9876543210',
    ' 98765 43210 ',
    '+91 98765 43210',
    '91-98765-43210',
    '098765 43210',
    '0091 9876543210',
    '(+91) 987.654.3210',
    '+91 (0) 98765 43210',
    '\u202a+91\u00a098765\u201143210\u202c',
    'tel:+919876543210',
  ])('normalises %j to E.164', (text) => {
    expect(parsePhoneNumber(text)).toBe('+919876543210');
  });

  it('keeps a leading 91 that is part of the national number', () => {
    expect(parsePhoneNumber('91234 56789')).toBe('+919123456789');
  });

  it.each([
    '',
    '98765 4321',
    '98765 432100',
    '58765 43210',
    '+91 9876 5432',
    '+1 987 654 3210',
    '+9876543210',
    '98765x43210',
  ])('returns null for %j', (text) => {
    expect(parsePhoneNumber(text)).toBeNull();
  });
});

describe('formatPhoneNumber', () => {
  it('groups an Indian number in fives', () => {
    expect(formatPhoneNumber('+919876543210')).toBe('+91 98765 43210');
  });

  it('returns other text unchanged', () => {
    expect(formatPhoneNumber('meera@example.com')).toBe('meera@example.com');
  });
});
