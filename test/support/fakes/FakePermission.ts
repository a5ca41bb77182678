import type { PermissionControls, PermissionState } from '@/platform';

export class FakePermission implements PermissionControls {
  permission: PermissionState = 'undetermined';
  /** The user's response to the system prompt. */
  promptResponse: PermissionState = 'granted';
  promptCount = 0;

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptResponse;
    }
    return this.permission;
  };
}
