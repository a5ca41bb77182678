import { getInitials } from '@/utils/initials';

describe('getInitials', () => {
  it.each([
    ['Meera Nair', 'MN'],
    ['  meera  ', 'M'],
    ['A. P. J. Kalam', 'AK'],
    ['मीरा नायर', 'मन'],
    ['🙂 Dev', 'D'],
    ['', ''],
  ])('converts %j to %j', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
