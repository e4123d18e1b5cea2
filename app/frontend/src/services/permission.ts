export type PermissionAnswer = 'granted' | 'denied';

/**
 * `undetermined`: a request shows the system prompt.
 * `denied`: only the system settings can grant the permission.
 */
export type PermissionStatus = PermissionAnswer | 'undetermined';
