import { formatAddress } from '@/utils/spaces/address';

it.each([
  ['12th Main Road', '12th Main Road, Indiranagar'],
  ['12th Main Road, INDIRANAGAR', '12th Main Road, INDIRANAGAR'],
])('names the locality once for the address line "%s"', (addressLine, expectedAddress) => {
  expect(formatAddress({ addressLine, locality: 'Indiranagar' })).toBe(expectedAddress);
});
