import type { Schema } from '@/api/types';
import type { PlatformServices } from '@/platform';
import { clearQueryCache } from '@/query/persistence';
import { queryClient } from '@/query/queryClient';

import { createPersistedStore, resetAccountStores } from './persistedStore';

const TOKEN_KEY = 'sessionToken';

interface Session {
  token: string;
  user: Schema<'User'>;
}

interface SessionState {
  /** Null for a guest, and between a 401 response and the next sign-in. */
  token: string | null;
  user: Schema<'User'> | null;
  /** The owner of the account-scoped stores. It outlives an expired session. */
  accountId: string | null;
  isRestored: boolean;
}

export const useSessionStore = createPersistedStore<SessionState>(
  { name: 'session', scope: 'device', partialize: ({ user, accountId }) => ({ user, accountId }) },
  () => ({ token: null, user: null, accountId: null, isRestored: false }),
);

export function useCurrentUser(): Schema<'User'> | null {
  return useSessionStore((state) => state.user);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.user !== null);
}

export function useSessionToken(): string | null {
  return useSessionStore((state) => state.token);
}

export function getAccountId(): string | null {
  return useSessionStore.getState().accountId;
}

/** Pairs the hydrated user with the token in secure storage. */
export async function restoreSession({ secureStorage }: PlatformServices): Promise<void> {
  const { user } = useSessionStore.getState();
  // The iOS keychain survives an uninstall, so a token without a user belongs to an earlier install.
  const token = user ? await secureStorage.getItem(TOKEN_KEY) : null;
  useSessionStore.setState({ token, user: token ? user : null, isRestored: true });
}

export async function startSession(services: PlatformServices, { token, user }: Session): Promise<void> {
  const previousAccountId = getAccountId();
  await services.secureStorage.setItem(TOKEN_KEY, token);
  useSessionStore.setState({ token, user, accountId: user.id });

  const isDifferentAccount = previousAccountId !== null && previousAccountId !== user.id;
  if (isDifferentAccount) await clearAccountData(services);
  else void queryClient.invalidateQueries();
}

/** Removes the account from this phone. Revoking the token on the server is the caller's job. */
export async function endSession(services: PlatformServices): Promise<void> {
  useSessionStore.setState({ token: null, user: null, accountId: null });
  await Promise.all([services.secureStorage.removeItem(TOKEN_KEY), clearAccountData(services)]);
}

/** Keeps `user`, so that signed-in screens stay mounted beneath the sign-in prompt. */
export async function discardToken({ secureStorage, notifications }: PlatformServices): Promise<void> {
  useSessionStore.setState({ token: null });
  await Promise.all([secureStorage.removeItem(TOKEN_KEY), notifications.cancelAll()]);
}

/** Continues as a guest. The account's drafts stay until a different account signs in. */
export function suspendSession(): void {
  useSessionStore.setState({ user: null });
}

export function updateSessionUser(user: Schema<'User'>): void {
  // A response can arrive after its account has signed out.
  if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
}

async function clearAccountData({ notifications }: PlatformServices): Promise<void> {
  resetAccountStores();
  await Promise.all([clearQueryCache(), notifications.cancelAll()]);
}
