import { HttpStatusCode } from 'axios';

import { apiClient } from './client';
import type { RequestBody, Schema } from './types';

export type CodeEntry = RequestBody<'/auth/verify', 'post'>;

export async function requestSignInCode(identifier: string): Promise<void> {
  await apiClient.post('/auth/code', { identifier });
}

export async function verifySignInCode(entry: CodeEntry): Promise<Schema<'SignInResult'>> {
  const { data } = await apiClient.post<Schema<'SignInResult'>>('/auth/verify', entry);
  return data;
}

/** Also succeeds when `token` has already expired or been revoked. */
export async function revokeToken(token: string): Promise<void> {
  // A derived client has no interceptors, which would substitute the current session's token.
  await apiClient.create().post('/auth/sign-out', undefined, {
    headers: { Authorization: `Bearer ${token}` },
    validateStatus: (status) => status === HttpStatusCode.NoContent || status === HttpStatusCode.Unauthorized,
  });
}
