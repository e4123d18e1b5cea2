import type { PermissionAnswer, PermissionStatus } from '@/services/permission';

/** A system permission whose prompt appears once, as on iOS. */
export class FakePermission {
  permissionStatus: PermissionStatus = 'undetermined';
  /** The user's answer to the prompt. */
  permissionAnswer: PermissionAnswer = 'granted';

  async getPermission(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionAnswer> {
    if (this.permissionStatus === 'undetermined') this.permissionStatus = this.permissionAnswer;
    return this.permissionStatus;
  }
}
