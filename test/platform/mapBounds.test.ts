import { calculateBounds } from '@/platform';

describe('calculateBounds', () => {
  it('adds a margin of 30% of each span', () => {
    const bounds = calculateBounds([
      { lat: 15, lon: 70 },
      { lat: 10, lon: 80 },
    ]);

    expect(bounds).toEqual({ south: 8.5, west: 67, north: 16.5, east: 83 });
  });

  it('applies the minimum margin to a single position', () => {
    const bounds = calculateBounds([{ lat: 13, lon: 77 }], 0.5);

    expect(bounds).toEqual({ south: 12.5, west: 76.5, north: 13.5, east: 77.5 });
  });

  it('rejects an empty list', () => {
    expect(() => calculateBounds([])).toThrow('positions must contain at least 1 element');
  });
});
