import type { PermissionState } from '@/platform';

export async function queryPermission(name: PermissionName): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name });
  return state === 'prompt' ? 'undetermined' : state;
}
