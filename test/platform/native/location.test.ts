import { location } from '@/platform/native/location';

jest.mock('expo-location');
jest.useFakeTimers();

const expoLocation = jest.requireMock('expo-location');

beforeEach(() => {
  jest.clearAllMocks();
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expoLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  expoLocation.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 12.97, longitude: 77.59 } });
});

describe('location.requestPosition', () => {
  it('returns the current position', async () => {
    await expect(location.requestPosition()).resolves.toEqual({
      status: 'located',
      position: { lat: 12.97, lon: 77.59 },
    });
  });

  it('prefers a recent known position', async () => {
    expoLocation.getLastKnownPositionAsync.mockResolvedValue({
      coords: { latitude: 18.52, longitude: 73.86 },
    });

    await expect(location.requestPosition()).resolves.toMatchObject({ position: { lat: 18.52, lon: 73.86 } });
  });

  it('reports a denied permission', async () => {
    expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(location.requestPosition()).resolves.toEqual({ status: 'denied' });
  });

  it('reports disabled location services', async () => {
    expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);

    await expect(location.requestPosition()).resolves.toEqual({ status: 'servicesOff' });
  });

  it('times out after 10 seconds without a position', async () => {
    expoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const result = location.requestPosition();
    await jest.advanceTimersByTimeAsync(10_000);

    await expect(result).resolves.toEqual({ status: 'timeout' });
  });

  it('reports an unavailable position as a timeout', async () => {
    const error = Object.assign(new Error('Unavailable'), { code: 'ERR_CURRENT_LOCATION_IS_UNAVAILABLE' });
    expoLocation.getCurrentPositionAsync.mockRejectedValue(error);

    await expect(location.requestPosition()).resolves.toEqual({ status: 'timeout' });
  });

  it('rethrows an unrelated error', async () => {
    expoLocation.getCurrentPositionAsync.mockRejectedValue(new TypeError('Invalid options'));

    await expect(location.requestPosition()).rejects.toThrow('Invalid options');
  });
});

describe('location.getPositionIfGranted', () => {
  it('returns the position when the permission is granted', async () => {
    await expect(location.getPositionIfGranted()).resolves.toEqual({ lat: 12.97, lon: 77.59 });
  });

  it('returns null instead of prompting for the permission', async () => {
    expoLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(location.getPositionIfGranted()).resolves.toBeNull();
    expect(expoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});
