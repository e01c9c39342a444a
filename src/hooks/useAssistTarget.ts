import { useServices } from '@/contexts/ServicesContext';
import type { ClockReading } from '@/models/ClockReading';
import {
  type AssistTarget,
  formatTarget,
  getAssistTarget,
  type TargetText,
} from '@/services/manualAssist/assistTarget';

import { useClockReading } from './useClockReading';
import { useSetting } from './useSetting';

interface CurrentAssistTarget {
  target: AssistTarget;
  reading: ClockReading;
  formatInSystemZone(epochMs: number): TargetText;
}

/** Re-renders the caller each time the countdown passes a multiple of `periodMs`. */
export function useAssistTarget(periodMs: number): CurrentAssistTarget {
  const { systemSettings } = useServices().platform;
  const clock24 = useSetting('clock24');
  const resetsSeconds = useSetting('resetsSeconds');
  const reading = useClockReading(periodMs, resetsSeconds ? 'referenceEpochMs' : 'deviceEpochMs');

  return {
    target: getAssistTarget(reading, resetsSeconds),
    reading,
    formatInSystemZone: (epochMs) => formatTarget(epochMs, systemSettings, clock24),
  };
}
