import { apiClient } from './client';
import type { RequestBody, Schema } from './types';

export async function listPasskeys(signal?: AbortSignal): Promise<Schema<'Passkey'>[]> {
  const { data } = await apiClient.get<Schema<'PasskeyList'>>('/me/passkeys', { signal });
  return data.items;
}

export async function requestCreationOptions(): Promise<Schema<'PasskeyCreationOptions'>> {
  const { data } = await apiClient.post<Schema<'PasskeyCreationOptions'>>('/me/passkeys/options');
  return data;
}

export async function registerPasskey(registration: RequestBody<'/me/passkeys', 'post'>): Promise<void> {
  await apiClient.post('/me/passkeys', registration);
}

export async function removePasskey(passkeyId: string): Promise<void> {
  await apiClient.delete(`/me/passkeys/${passkeyId}`);
}

export async function requestAssertionOptions(): Promise<Schema<'PasskeyRequestOptions'>> {
  const { data } = await apiClient.post<Schema<'PasskeyRequestOptions'>>('/auth/passkey/options');
  return data;
}

export async function verifyAssertion(
  assertion: RequestBody<'/auth/passkey/verify', 'post'>,
): Promise<Schema<'SignInResult'>> {
  const { data } = await apiClient.post<Schema<'SignInResult'>>('/auth/passkey/verify', assertion);
  return data;
}
