import { configure, NetInfoStateType, refresh } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/platform/NetworkMonitor';

/** `isConnected` is unusable here: it is false while the type is still `unknown` after start-up. */
async function hasNetwork(): Promise<boolean> {
  const { type } = await refresh();
  return type !== NetInfoStateType.none;
}

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check is an HTTP request, and NTP must be the app's only traffic.
  configure({ reachabilityShouldRun: () => false });
  return { hasNetwork };
}
