import { onlineManager } from '@tanstack/react-query';

import type { SecureStorage } from '@/platform';

import { revokeToken } from './auth.api';

const STORAGE_KEY = 'pendingRevocations';

async function readTokens(secureStorage: SecureStorage): Promise<string[]> {
  const text = await secureStorage.getItem(STORAGE_KEY);
  return text?.split(' ') ?? [];
}

function writeTokens(secureStorage: SecureStorage, tokens: string[]): Promise<void> {
  if (tokens.length === 0) return secureStorage.removeItem(STORAGE_KEY);
  return secureStorage.setItem(STORAGE_KEY, tokens.join(' '));
}

export async function enqueueRevocation(secureStorage: SecureStorage, token: string): Promise<void> {
  await writeTokens(secureStorage, [...(await readTokens(secureStorage)), token]);
}

/** A token whose request fails stays queued for the next call. */
export async function flushRevocations(secureStorage: SecureStorage): Promise<void> {
  if (!onlineManager.isOnline()) return;
  const tokens = await readTokens(secureStorage);
  const results = await Promise.allSettled(tokens.map(revokeToken));
  const revokedTokens = tokens.filter((_token, index) => results[index]?.status === 'fulfilled');
  if (revokedTokens.length === 0) return;

  // Another sign-out may have queued a token during the requests.
  const queuedTokens = await readTokens(secureStorage);
  await writeTokens(
    secureStorage,
    queuedTokens.filter((token) => !revokedTokens.includes(token)),
  );
}
