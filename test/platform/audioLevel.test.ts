import { convertDecibelsToLevel } from '@/platform/audioLevel';

describe('convertDecibelsToLevel', () => {
  it.each([
    [undefined, 0],
    [-160, 0],
    [-30, 0.5],
    [0, 1],
    [3, 1],
  ])('maps %s dBFS to %s', (decibels, expectedLevel) => {
    expect(convertDecibelsToLevel(decibels)).toBe(expectedLevel);
  });
});
