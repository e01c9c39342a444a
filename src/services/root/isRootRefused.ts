import type { RootAccess } from './RootShell';

/** True if `su` must not be called until the user asks for another check. */
export function isRootRefused(access: RootAccess | null): access is 'denied' | 'absent' {
  return access === 'denied' || access === 'absent';
}
