import type { CodeEntry } from './auth.api';
import { apiClient } from './client';
import type { RequestBody, Schema } from './types';

export type ProfileChanges = RequestBody<'/me', 'patch'>;

export async function getCurrentUser(signal?: AbortSignal): Promise<Schema<'User'>> {
  const { data } = await apiClient.get<Schema<'User'>>('/me', { signal });
  return data;
}

export async function updateProfile(changes: ProfileChanges): Promise<Schema<'User'>> {
  const { data } = await apiClient.patch<Schema<'User'>>('/me', changes);
  return data;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/me');
}

export async function requestIdentityCode(identifier: string): Promise<void> {
  await apiClient.post('/me/identities/code', { identifier });
}

export async function addIdentity(entry: CodeEntry): Promise<Schema<'User'>> {
  const { data } = await apiClient.post<Schema<'User'>>('/me/identities', entry);
  return data;
}

export async function removeIdentity(identityId: string): Promise<Schema<'User'>> {
  const { data } = await apiClient.delete<Schema<'User'>>(`/me/identities/${identityId}`);
  return data;
}
