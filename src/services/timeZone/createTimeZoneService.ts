import { createStore } from 'zustand/vanilla';

import type { Settings } from '@/models/Settings';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { RootCommandOutcome } from '@/services/root/RootShell';

import { createDisplayZoneResolver } from './createDisplayZoneResolver';
import { createPhoneZoneController } from './createPhoneZoneController';
import { createZoneLocator } from './createZoneLocator';
import type { TimeZoneDependencies } from './TimeZoneDependencies';
import type { TimeZoneService, TimeZoneState, ZoneCatalog } from './TimeZoneService';

const ZONE_SETTING_KEYS = ['tzMode', 'tzZone', 'tzOffsetMin'] as const;

export function createTimeZoneService(dependencies: TimeZoneDependencies): TimeZoneService {
  const { platform, settings, referenceClock, rootShell } = dependencies;
  const { appLifecycle, systemSettings, timer } = platform;
  const resolver = createDisplayZoneResolver(dependencies);
  const store = createStore<TimeZoneState>(() => ({
    displayZone: resolver.getDisplayZone(),
    isLocating: false,
    locationIssue: null,
    comparison: null,
    applyStatus: 'idle',
    alert: null,
  }));
  const { setState, ...readonlyStore } = store;
  const phoneZone = createPhoneZoneController(dependencies, store);
  const locator = createZoneLocator(dependencies, store, phoneZone);
  let catalog: ZoneCatalog | null = null;

  function publishDisplayZone(): void {
    setState({ displayZone: resolver.getDisplayZone() });
  }

  async function loadState(): Promise<void> {
    await Promise.all([resolver.loadCachedRules(), locator.loadState()]);
    publishDisplayZone();
  }

  async function refreshRules(): Promise<void> {
    await resolver.loadBundledRules();
    publishDisplayZone();
    await phoneZone.updateComparison();
  }

  function handleSettingsChange(current: Settings, previous: Settings): void {
    if (ZONE_SETTING_KEYS.every((key) => current[key] === previous[key])) {
      return;
    }
    locator.cancelRequest();
    setState({ locationIssue: null, comparison: null, applyStatus: 'idle', alert: null });
    void refreshRules();
    if (current.tzMode === 'zone') {
      void phoneZone.applyZone();
    }
  }

  function handleForegroundChange(isForeground: boolean): void {
    if (isForeground) {
      void refreshRules();
      void locator.updateLocation();
    } else {
      locator.cancelRequest();
    }
  }

  function startMonitoring(): Unsubscribe {
    const cleanups = [
      // React can run an effect before its frame is drawn, so the zone data loads in a later task.
      timer.startTimeout(0, () => handleForegroundChange(appLifecycle.isForeground())),
      appLifecycle.subscribeToForeground(handleForegroundChange),
      settings.subscribe(handleSettingsChange),
      systemSettings.subscribeToTimeChanges(refreshRules),
      referenceClock.subscribeToSnapshots(refreshRules),
      locator.cancelRequest,
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }

  async function disableAutoTimeZone(): Promise<RootCommandOutcome> {
    const outcome = await rootShell.disableAutoTimeZone();
    await phoneZone.updateComparison();
    return outcome;
  }

  function dismissAlert(): void {
    // In any other mode, the issue only explained the fallback.
    const isIssueCurrent = settings.getState().tzMode === 'location';
    setState(isIssueCurrent ? { alert: null } : { alert: null, locationIssue: null });
  }

  async function loadCatalog(): Promise<ZoneCatalog> {
    const { createZoneCatalog } = await import('./createZoneCatalog');
    catalog ??= createZoneCatalog(platform);
    return catalog;
  }

  // These last as long as the process: the UI can mount long after a background task started it.
  settings.subscribe(publishDisplayZone);
  systemSettings.subscribeToTimeChanges(publishDisplayZone);

  return {
    ...readonlyStore,
    loadState,
    startMonitoring,
    followLocation: locator.followLocation,
    checkLocationPermission: locator.checkLocationPermission,
    answerBorderQuestion: locator.answerBorderQuestion,
    applyZone: phoneZone.applyZone,
    disableAutoTimeZone,
    dismissAlert,
    loadCatalog,
    getDatabaseVersion: async () => (await import('./zoneDatabase')).DATABASE_VERSION,
  };
}
