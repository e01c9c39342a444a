/** `blocked`: Android shows no further prompt, so only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';
