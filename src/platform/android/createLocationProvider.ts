import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getProviderStatusAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationProvider, LocationSource, PositionResult } from '@/platform/LocationProvider';

import { toPermissionStatus } from './toPermissionStatus';

/** The fused provider takes a priority, not a source: only high accuracy turns on the satellites. */
const SOURCE_ACCURACIES: Record<LocationSource, Accuracy> = {
  gps: Accuracy.High,
  network: Accuracy.Balanced,
};

/** expo-location passes on a Play services error as text. Status 17 is `API_NOT_CONNECTED`. */
const NO_PLAY_SERVICES_TEXT = 'rejected: 17:';

async function getEnabledSources(): Promise<LocationSource[]> {
  const [providers, permission] = await Promise.all([
    getProviderStatusAsync(),
    getForegroundPermissionsAsync(),
  ]);
  if (!providers.locationServicesEnabled) {
    return [];
  }
  // Android gives no satellite fix to an app that has only the approximate permission.
  if (!providers.gpsAvailable || permission.android?.accuracy !== 'fine') {
    return ['network'];
  }
  return providers.networkAvailable ? ['gps', 'network'] : ['gps'];
}

async function getPosition(source: LocationSource): Promise<PositionResult> {
  try {
    const { coords } = await getCurrentPositionAsync({
      accuracy: SOURCE_ACCURACIES[source],
      // The dialog would pause the activity, and each return to the app requests a fix.
      mayShowUserSettingsDialog: false,
    });
    return { status: 'ok', lat: coords.latitude, lon: coords.longitude };
  } catch (error) {
    return { status: String(error).includes(NO_PLAY_SERVICES_TEXT) ? 'noPlayServices' : 'noFix' };
  }
}

export function createLocationProvider(): LocationProvider {
  return {
    getPermission: async () => toPermissionStatus(await getForegroundPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await requestForegroundPermissionsAsync()),
    getEnabledSources,
    getPosition,
  };
}
