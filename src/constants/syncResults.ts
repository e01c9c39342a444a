import type { NewSyncEvent, SyncEventKind, SyncResult } from '@/models/SyncEvent';

import type { Status } from './status';

export const EVENT_KIND_LABELS: Record<SyncEventKind, string> = {
  auto: 'Automatic',
  manual: 'Manual',
  check: 'Check',
  boot: 'Boot',
};

const RESULT_STATUSES: Record<SyncResult, Status> = {
  ok: { tone: 'primary', icon: 'magnify', label: 'Checked' },
  timeout: { tone: 'error', icon: 'timer-off-outline', label: 'Timed out' },
  noNetwork: { tone: 'error', icon: 'wifi-off', label: 'No network' },
  badReply: { tone: 'error', icon: 'message-alert-outline', label: 'Bad reply' },
  denied: { tone: 'error', icon: 'shield-off-outline', label: 'Denied' },
  setFailed: { tone: 'error', icon: 'clock-remove-outline', label: 'Not applied' },
};

export function getEventStatus({ result, applied, correctedMs }: NewSyncEvent): Status {
  if (applied) {
    return { tone: 'success', icon: 'check', label: 'Applied' };
  }
  if (result === 'ok' && correctedMs !== 0) {
    return { tone: 'success', icon: 'gesture-tap', label: 'Set by hand' };
  }
  return RESULT_STATUSES[result];
}
