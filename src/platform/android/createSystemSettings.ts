import { formatInTimeZone, getTimezoneOffset } from 'date-fns-tz';
import { openSettings, sendIntent } from 'expo-linking';

import { MINUTE_MS } from '@/constants/time';
import type { SystemSettings, SystemSettingsPage } from '@/platform/SystemSettings';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import SETTINGS_ACTIONS from './settingsActions.json';
import { SystemSettingsModule } from '../../../modules/system-settings';

const NOTIFICATION_PAGE_MIN_API_LEVEL = 26;

function getZoneOffsetMin(zoneId: string, epochMs: number): number | null {
  try {
    // Given a zone ID, getTimezoneOffset reads its date as local time, and errs near a transition.
    const offsetText = formatInTimeZone(epochMs, zoneId, 'xxx');
    return getTimezoneOffset(offsetText) / MINUTE_MS;
  } catch {
    // The phone's Intl implementation does not know zoneId.
    return null;
  }
}

function openNotificationPage(): Promise<void> {
  if (SystemSettingsModule.getApiLevel() < NOTIFICATION_PAGE_MIN_API_LEVEL) {
    return openSettings();
  }
  return sendIntent(SETTINGS_ACTIONS.notifications, [
    { key: 'android.provider.extra.APP_PACKAGE', value: SystemSettingsModule.getPackageName() },
  ]);
}

function openPage(page: SystemSettingsPage): Promise<void> {
  switch (page) {
    case 'appDetails':
      return openSettings();
    case 'notifications':
      return openNotificationPage();
    default:
      return sendIntent(SETTINGS_ACTIONS[page]);
  }
}

function subscribeToTimeChanges(listener: () => void): Unsubscribe {
  const subscription = SystemSettingsModule.addListener('onTimeChange', () => listener());
  return () => subscription.remove();
}

export function createSystemSettings(): SystemSettings {
  return {
    getTimeZoneId: () => SystemSettingsModule.getTimeZoneId(),
    getSystemOffsetMin: (epochMs) => SystemSettingsModule.getSystemOffsetMs(epochMs) / MINUTE_MS,
    getZoneOffsetMin,
    getZoneDataVersion: () => SystemSettingsModule.getZoneDataVersion(),
    is24HourFormat: () => SystemSettingsModule.is24HourFormat(),
    isAutoTimeEnabled: () => SystemSettingsModule.isAutoTimeEnabled(),
    isAutoTimeZoneEnabled: () => SystemSettingsModule.isAutoTimeZoneEnabled(),
    isBatteryOptimizationEnabled: () => !SystemSettingsModule.isIgnoringBatteryOptimizations(),
    isHibernationEnabled: () => SystemSettingsModule.isHibernationEnabled(),
    openPage,
    subscribeToTimeChanges,
  };
}
