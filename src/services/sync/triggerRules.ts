import { isNtpPoolServer } from '@/models/ServerAddress';
import type { Protocol, Settings } from '@/models/Settings';
import type { SyncEventKind } from '@/models/SyncEvent';

import type { SyncTrigger } from './SyncService';

function isScheduled({ type }: SyncTrigger): boolean {
  return type === 'interval' || type === 'boot';
}

/** The other triggers only measure, even with root. */
export function isCorrectingTrigger(trigger: SyncTrigger): boolean {
  return trigger.type === 'syncNow' || isScheduled(trigger);
}

/** A burst on every interval would exceed the query rate that the NTP Pool allows. */
export function selectProtocol(trigger: SyncTrigger, { protocol, server }: Settings): Protocol {
  return protocol === 'burst' && isScheduled(trigger) && isNtpPoolServer(server) ? 'ntp' : protocol;
}

export function getEventKind({ type }: SyncTrigger, shouldSetClock: boolean): SyncEventKind {
  switch (type) {
    case 'syncNow':
      return shouldSetClock ? 'manual' : 'check';
    case 'interval':
      return shouldSetClock ? 'auto' : 'check';
    case 'boot':
      return 'boot';
    case 'manualAssistReturn':
      return 'manual';
    case 'checkOnly':
    case 'manualAssistOpen':
      return 'check';
  }
}
