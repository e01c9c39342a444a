/** `blocked`: Android shows no further prompt, so only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

/** Includes `denied`, which is also what Android reports for notifications on a fresh install. */
export function canRequestPermission(status: PermissionStatus): boolean {
  return status === 'undetermined' || status === 'denied';
}
