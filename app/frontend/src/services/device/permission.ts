import type { PermissionAnswer, PermissionStatus } from '../permission';

/** The fields that every Expo module's permission response has. */
interface PermissionResponse {
  status: string;
  canAskAgain: boolean;
}

export function toPermissionAnswer({ status }: PermissionResponse): PermissionAnswer {
  return status === 'granted' ? 'granted' : 'denied';
}

/** Android reports `denied` for notifications before the first prompt, so `canAskAgain` decides. */
export function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  const answer = toPermissionAnswer(response);
  return answer === 'denied' && response.canAskAgain ? 'undetermined' : answer;
}
