import type { AssistVerdict } from '@/services/manualAssist/getAssistVerdict';
import type { ResultState } from '@/services/manualAssist/ManualAssistState';
import { describeOffset } from '@/utils/formatDuration';

import type { StatusSummaryProps } from './StatusSummary';

const RETRY_ADVICE: Record<Exclude<AssistVerdict, 'done'>, string> = {
  autoTimeEnabled: 'Automatic time is still on. Turn it off, then set the time.',
  smallStepIgnored:
    'Android can ignore a change of under 2 s. Set a wrong time first, then try again.',
  unchanged: 'The clock was not changed.',
  unchangedOrSecondsKept:
    'The clock was not changed. If you pressed OK, your phone keeps its seconds: turn off “Device resets seconds”.',
  wrongEntry: 'Check the date, the hour and the minute that you enter.',
  secondsKept:
    'Your phone seems to keep its seconds. Turn off “Device resets seconds” and try again.',
  mistimed: 'Have the time ready in Settings, and follow the countdown when you press OK.',
};

export function describeResult({
  verdict,
  offsetMs,
  clockStepMs,
}: ResultState): StatusSummaryProps {
  if (verdict === 'done') {
    return {
      icon: 'check-bold',
      tone: 'success',
      title: clockStepMs === 0 ? 'No change needed' : 'Your clock is set',
      body: `It is ${describeOffset(offsetMs)}, which is as close as you can expect by hand.`,
    };
  }
  return {
    icon: 'clock-alert-outline',
    tone: 'warning',
    title: `Still ${describeOffset(offsetMs)}`,
    body: RETRY_ADVICE[verdict],
  };
}
