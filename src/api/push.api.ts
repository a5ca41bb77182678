import { apiClient } from './client';
import type { RequestBody, ResponseBody } from './types';

// No user action starts these requests, so a 401 response must not open Sign in.
const BACKGROUND_REQUEST = { skipSignInPrompt: true };

export async function registerDevice(device: RequestBody<'/devices', 'post'>): Promise<void> {
  await apiClient.post('/devices', device, BACKGROUND_REQUEST);
}

export async function listPushes(): Promise<ResponseBody<'/pushes'>> {
  const { data } = await apiClient.get<ResponseBody<'/pushes'>>('/pushes', BACKGROUND_REQUEST);
  return data;
}

export async function acknowledgePush(pushId: string): Promise<void> {
  await apiClient.delete(`/pushes/${pushId}`, BACKGROUND_REQUEST);
}
