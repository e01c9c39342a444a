import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { DisplayZone } from '@/models/DisplayZone';
import { formatAtOffset, getTimePattern, type TimePrecision } from '@/utils/formatTime';

import { useSetting } from './useSetting';

export interface TimeFormat {
  zone: DisplayZone;
  clock24: boolean;
  /** Formats with a date-fns `pattern`. */
  formatInZone(epochMs: number, pattern: string): string;
  formatTime(epochMs: number, precision?: TimePrecision): string;
}

/** Returns formatters for the chosen zone and clock format. */
export function useTimeFormat(): TimeFormat {
  const zone = useStore(useServices().timeZone, (state) => state.displayZone);
  const clock24 = useSetting('clock24');

  return useMemo(() => {
    function formatInZone(epochMs: number, pattern: string): string {
      return formatAtOffset(epochMs, zone.getOffsetMin(epochMs), pattern);
    }
    function formatTime(epochMs: number, precision?: TimePrecision): string {
      return formatInZone(epochMs, getTimePattern(clock24, precision));
    }
    return { zone, clock24, formatInZone, formatTime };
  }, [clock24, zone]);
}
