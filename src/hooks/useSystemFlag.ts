import { useServices } from '@/contexts/ServicesContext';

import { useForegroundValue } from './useForegroundValue';

/** Reads a system setting at each render, and when the user returns from the system settings. */
export function useSystemFlag(
  getter: 'isAutoTimeEnabled' | 'isBatteryOptimizationEnabled' | 'isHibernationEnabled',
): boolean {
  const { systemSettings } = useServices().platform;
  return useForegroundValue(() => systemSettings[getter]());
}
