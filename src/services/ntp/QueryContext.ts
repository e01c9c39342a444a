import type { ServerAddress } from '@/models/ServerAddress';
import type { Platform } from '@/platform/Platform';

import type { ServerRegistry } from './createServerRegistry';
import type { WallClockTracker } from './createWallClockTracker';

export type NtpPlatform = Pick<
  Platform,
  | 'clock'
  | 'dnsResolver'
  | 'keyValueStorage'
  | 'networkMonitor'
  | 'randomSource'
  | 'timer'
  | 'udpTransport'
>;

/** What the stages of one query share. */
export interface QueryContext {
  platform: NtpPlatform;
  registry: ServerRegistry;
  wallClock: WallClockTracker;
  server: ServerAddress;
  timeoutMs: number;
  /** The monotonic time at which `timeoutMs` has elapsed. */
  deadlineMs: number;
}
