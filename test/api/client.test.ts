import { onlineManager } from '@tanstack/react-query';

import { apiClient, resolvePhotoUrl } from '@/api/client';
import { useSessionStore } from '@/store/session.store';

import { mockApi } from '../support/mockApi';

async function sendSearch(params = {}) {
  mockApi.stubResponse('GET /spaces', {});
  await apiClient.get('/spaces', { params });
  return mockApi.listRequests('GET /spaces')[0];
}

describe('apiClient requests', () => {
  it('sends the session token as a Bearer header', async () => {
    useSessionStore.setState({ token: 'token-1' });

    const request = await sendSearch();

    expect(request?.headers.authorization).toBe('Bearer token-1');
  });

  it('sends no Authorization header for a guest', async () => {
    const request = await sendSearch();

    expect(request?.headers).not.toHaveProperty('authorization');
  });

  it('joins a list parameter with commas', async () => {
    const request = await sendSearch({ localities: ['HSR Layout', 'R&D Park'] });

    expect(request?.query).toEqual({ localities: 'HSR Layout,R&D Park' });
  });

  it.each([[null], [undefined], [''], [[]]])('omits a parameter whose value is %p', async (types) => {
    const request = await sendSearch({ types, budgetMinInr: 0 });

    expect(request?.query).toEqual({ budgetMinInr: '0' });
  });

  it('has a timeout of 15 seconds', () => {
    expect(apiClient.defaults.timeout).toBe(15_000);
  });
});

describe('apiClient errors', () => {
  it.each([
    [400, 'validation_failed', { fieldErrors: { teamSize: 'must be at most 500' } }],
    [409, 'duplicate_enquiry', { enquiryId: 'enquiry-1' }],
    [429, 'enquiry_limit_reached', { retryAfterSeconds: 90 }],
  ] as const)('exposes the details of a %i response', async (status, code, details) => {
    mockApi.stubError('POST /enquiries', status, code, details);

    await expect(apiClient.post('/enquiries')).rejects.toMatchObject({ code, ...details });
  });

  it('reports a timeout', async () => {
    mockApi.deferResponse('GET /me');

    await expect(apiClient.get('/me', { timeout: 20 })).rejects.toMatchObject({ code: 'timeout' });
  });

  it('reports a dropped connection as unreachable', async () => {
    mockApi.dropConnection('GET /me');

    await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'unreachable' });
  });

  it.each([['<h1>Bad Gateway</h1>'], [{ error: 'Bad Gateway' }]])(
    'reports the proxy response %p as unreachable',
    async (body) => {
      mockApi.overrideRoute('GET /me', (_request, response) => response.status(502).send(body));

      await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'unreachable' });
    },
  );

  it('rejects while the device is offline', async () => {
    onlineManager.setOnline(false);

    await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('resolvePhotoUrl', () => {
  it.each([
    ['https://api.example.com', '/photos/a.webp', 'https://api.example.com/photos/a.webp'],
    ['https://api.example.com/', '/photos/a.webp', 'https://api.example.com/photos/a.webp'],
    ['https://api.example.com', 'https://cdn.example.com/b.jpg', 'https://cdn.example.com/b.jpg'],
  ])('with base URL %s resolves %s', (baseUrl, photo, expectedUrl) => {
    apiClient.defaults.baseURL = baseUrl;

    expect(resolvePhotoUrl(photo)).toBe(expectedUrl);
  });
});
