/** `undetermined` means that the system prompt has not been answered yet. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PermissionControls {
  /** Reads the state without showing a prompt. */
  getPermission: () => Promise<PermissionState>;
  /** Shows the system prompt if the system still allows one, and resolves to the resulting state. */
  requestPermission: () => Promise<PermissionState>;
}
