import { isAxiosError, type AxiosResponse } from 'axios';
import { useEffect } from 'react';

import { apiClient } from '@/api/client';
import { ApiError, hasErrorCode } from '@/api/errors';
import { i18n } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { promptSignIn } from '@/navigation/promptSignIn';
import { usePlatformServices, type PlatformServices } from '@/platform';
import { discardToken, getAccountId, suspendSession, useSessionStore } from '@/store/session.store';

function isCurrentUser(userId: string | undefined): boolean {
  return userId !== undefined && userId === useSessionStore.getState().user?.id;
}

async function renewSession(services: PlatformServices, expiredUserId: string | undefined): Promise<void> {
  await discardToken(services);
  const hasSignedIn = await promptSignIn({ title: i18n.t('errors.sessionExpiredTitle') });
  if (!hasSignedIn) {
    suspendSession();
    return;
  }
  // The open screens hold the expired account's input, which another account must not see.
  if (!isCurrentUser(expiredUserId)) navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] });
}

async function replayAfterSignIn(services: PlatformServices, error: unknown): Promise<AxiosResponse> {
  if (!hasErrorCode(error, 'unauthenticated') || !isAxiosError(error.cause)) throw error;
  const request = error.cause.config;
  if (!request || request.skipSignInPrompt || !isCurrentUser(request.userId)) throw error;

  // A slow 401 can arrive after the user has already signed in again.
  const { token } = useSessionStore.getState();
  const hasNewerToken = token !== null && request.headers.Authorization !== `Bearer ${token}`;
  if (!hasNewerToken) await renewSession(services, request.userId);

  if (!isCurrentUser(request.userId)) throw error;
  return apiClient.request(request);
}

/** Keeps a mutation's `onSuccess` from caching the data of an account that has signed out. */
function rejectAfterSignOut(response: AxiosResponse): AxiosResponse {
  const { userId, url } = response.config;
  if (userId === undefined || userId === getAccountId()) return response;
  throw new ApiError({
    code: 'unauthenticated',
    message: `User ${userId} signed out before ${url} responded`,
  });
}

/** Opens Sign in on a 401 response, and repeats the request once the same account has signed in. */
export function SessionExpiryListener(): null {
  const services = usePlatformServices();

  useEffect(() => {
    const interceptors = apiClient.interceptors.response;
    const interceptorId = interceptors.use(rejectAfterSignOut, (error) => replayAfterSignIn(services, error));
    return (): void => interceptors.eject(interceptorId);
  }, [services]);

  return null;
}
