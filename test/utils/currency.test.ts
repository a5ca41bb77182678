import { formatInr, formatInrShort, parseInrAmount } from '@/utils/currency';

describe('formatInr', () => {
  it.each([
    [0, '₹0'],
    [8500, '₹8,500'],
    [180540, '₹1,80,540'],
    [123456789, '₹12,34,56,789'],
  ])('formats %d as %s', (amountInr, expectedText) => {
    expect(formatInr(amountInr)).toBe(expectedText);
  });
});

describe('formatInrShort', () => {
  it.each([
    [999, '₹999'],
    [1000, '₹1k'],
    [8500, '₹8.5k'],
    [51000, '₹51k'],
    [99949, '₹99.9k'],
    [99999, '₹1L'],
    [120000, '₹1.2L'],
    [25000000, '₹2.5Cr'],
  ])('formats %d as %s', (amountInr, expectedText) => {
    expect(formatInrShort(amountInr)).toBe(expectedText);
  });
});

describe('parseInrAmount', () => {
  it.each([
    '160000',
    '1,60,000',
    '160,000',
    ' 1 60 000 ',
    '₹1,60,000',
    '₹\u00a01,60,000',
    'Rs. 1,60,000/-',
    'rs160000',
    'INR 160000',
    '1,60,000.00',
  ])('parses %j', (text) => {
    expect(parseInrAmount(text)).toBe(160000);
  });

  it.each(['', '₹', 'abc', '-500', '60.000', '99.50', '1e5', '500-900', '9999999999999'])(
    'returns null for %j',
    (text) => {
      expect(parseInrAmount(text)).toBeNull();
    },
  );
});
