import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { TimeZoneState } from '@/services/timeZone/TimeZoneService';

export function useTimeZoneState<Key extends keyof TimeZoneState>(key: Key): TimeZoneState[Key] {
  return useStore(useServices().timeZone, (state) => state[key]);
}
