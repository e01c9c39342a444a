import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/platform/PermissionStatus';

export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return canAskAgain ? status : 'blocked';
}
