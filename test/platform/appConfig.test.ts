import createAppConfig from '../../app.config';

// Jest already transforms TypeScript.
jest.mock('tsx/cjs', () => ({}));

function createConfig(environment: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...environment });
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

describe('app config', () => {
  it('associates the host of an HTTPS server on iOS', () => {
    const config = createConfig({ EXPO_PUBLIC_API_URL: 'https://deskari.example.com/' });

    expect(config.ios?.associatedDomains).toEqual([
      'applinks:deskari.example.com',
      'webcredentials:deskari.example.com',
    ]);
  });

  it('verifies the /app/ links of an HTTPS server on Android', () => {
    const config = createConfig({ EXPO_PUBLIC_API_URL: 'https://deskari.example.com' });

    expect(config.android?.intentFilters).toMatchObject([
      { autoVerify: true, data: [{ scheme: 'https', host: 'deskari.example.com', pathPrefix: '/app/' }] },
    ]);
  });

  it('associates no host with an HTTP server', () => {
    const config = createConfig({ EXPO_PUBLIC_API_URL: 'http://192.168.1.20:3000' });

    expect(config).toMatchObject({
      ios: { associatedDomains: undefined },
      android: { intentFilters: undefined },
    });
  });

  it('adopts the scene life cycle on iOS', () => {
    const config = createConfig({});

    expect(config.plugins).toContainEqual([
      'expo-build-properties',
      expect.objectContaining({ ios: { enableSceneSupport: true } }),
    ]);
  });

  it('reports which platforms have a maps key', () => {
    const config = createConfig({ GOOGLE_MAPS_ANDROID_API_KEY: 'android-key', GOOGLE_MAPS_IOS_API_KEY: '' });

    expect(config.extra).toEqual({ hasGoogleMapsApiKey: { android: true, ios: false } });
  });
});
