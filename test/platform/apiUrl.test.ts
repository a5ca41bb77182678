import { parseApiUrl } from '@/platform/apiUrl';

describe('parseApiUrl', () => {
  it.each([
    ['https://deskari.example.com', 'https://deskari.example.com'],
    ['https://deskari.example.com/', 'https://deskari.example.com'],
    [' http://192.168.1.20:3000 ', 'http://192.168.1.20:3000'],
  ])('normalises %j', (value, expectedUrl) => {
    expect(parseApiUrl(value)).toBe(expectedUrl);
  });

  it.each([undefined, '', 'localhost:3000', 'deskari.example.com'])(
    'names the variable when given %j',
    (value) => {
      expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an http or https URL');
    },
  );
});
