import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '@/platform/PermissionStatus';
import { createPersistedStore } from '@/services/storage/createPersistedStore';

import type { PhoneZoneController } from './createPhoneZoneController';
import { requestPosition } from './requestPosition';
import type { TimeZoneDependencies } from './TimeZoneDependencies';
import type { LocationFix, LocationIssue, TimeZoneService, TimeZoneState } from './TimeZoneService';

export interface ZoneLocator extends Pick<
  TimeZoneService,
  'loadState' | 'followLocation' | 'checkLocationPermission' | 'answerBorderQuestion'
> {
  /** Requests a fix if the zone follows the location. It shows no prompt. */
  updateLocation(): Promise<void>;
  /** Discards the result of the request in progress. */
  cancelRequest(): void;
}

/** The last answer to the border question, and the zone that the boundary data gave there. */
const borderAnswerSchema = z.object({
  likeliestZoneId: z.string().nullable(),
  chosenZoneId: z.string().nullable(),
});

/** Maintains `isLocating` and `locationIssue` in `store`, and `tzZone` in the `location` mode. */
export function createZoneLocator(
  { platform, settings, repositories, referenceClock }: TimeZoneDependencies,
  store: StoreApi<TimeZoneState>,
  phoneZone: PhoneZoneController,
): ZoneLocator {
  const { keyValueStorage, locationProvider, systemSettings } = platform;
  const borderAnswer = createPersistedStore<z.infer<typeof borderAnswerSchema>>({
    storage: keyValueStorage,
    key: 'borderAnswer',
    fieldSchemas: borderAnswerSchema.shape,
    defaults: { likeliestZoneId: null, chosenZoneId: null },
  });
  let activeRequestId = 0;

  const isFollowingLocation = (): boolean => settings.getState().tzMode === 'location';
  const reportSaveFailure = (): void => reportIssue({ type: 'saveFailed' });

  /** An issue that repeats raises no second alert. */
  function reportIssue(issue: LocationIssue): void {
    store.setState(({ alert, locationIssue }) => ({
      locationIssue: issue,
      alert: issue.type === locationIssue?.type ? alert : 'location',
    }));
  }

  async function fallBackToSystem(permission: PermissionStatus): Promise<void> {
    await settings.saveValues({ tzMode: 'system' });
    reportIssue({ type: permission === 'blocked' ? 'permissionBlocked' : 'permissionDenied' });
  }

  async function saveAndApplyZone(fix: LocationFix, zone: string): Promise<void> {
    const previousPhoneZoneId = systemSettings.getTimeZoneId();
    const isNewZone = zone !== settings.getState().tzZone;
    if (isNewZone) {
      await settings.saveValues({ tzZone: zone });
    }
    store.setState({ locationIssue: null });
    const isApplied = await phoneZone.applyZone();
    if (isNewZone || systemSettings.getTimeZoneId() !== previousPhoneZoneId) {
      store.setState({ alert: 'phoneZone' });
    }
    const appliedBy = isApplied ? 'root' : 'user';
    await repositories.tzResolution.saveRecord({ ...fix, zone, appliedBy });
  }

  async function resolveFix(fix: LocationFix, zoneIds: [string, ...string[]]): Promise<void> {
    const { likeliestZoneId, chosenZoneId } = borderAnswer.getState();
    const isAnswered =
      chosenZoneId !== null &&
      chosenZoneId === settings.getState().tzZone &&
      likeliestZoneId === zoneIds[0] &&
      zoneIds.includes(chosenZoneId);
    if (isAnswered) {
      await saveAndApplyZone(fix, chosenZoneId);
    } else if (zoneIds.length === 1) {
      await saveAndApplyZone(fix, zoneIds[0]);
    } else {
      reportIssue({ type: 'nearBorder', fix, zoneIds });
    }
  }

  async function locateZone(): Promise<void> {
    if (!isFollowingLocation() || store.getState().isLocating) {
      return;
    }
    const requestId = ++activeRequestId;
    const isCanceled = (): boolean => requestId !== activeRequestId;
    store.setState({ isLocating: true });
    const [result, { findNearbyZones }] = await Promise.all([
      requestPosition(platform, isCanceled),
      import('./findNearbyZones'),
    ]);
    if (isCanceled()) {
      return;
    }
    store.setState({ isLocating: false });
    if (result.status !== 'ok') {
      reportIssue({ type: result.status });
      return;
    }
    const at = Math.round(referenceClock.getReading().referenceEpochMs);
    const fix = { at, lat: result.lat, lon: result.lon, source: result.source };
    await resolveFix(fix, findNearbyZones(fix, at));
  }

  async function followLocation(): Promise<void> {
    const permission = await locationProvider.requestPermission();
    if (permission !== 'granted') {
      await fallBackToSystem(permission);
      return;
    }
    if (!isFollowingLocation()) {
      await settings.saveValues({ tzMode: 'location', tzZone: null });
    }
    await borderAnswer.saveValues({ likeliestZoneId: null, chosenZoneId: null });
    await locateZone();
  }

  async function checkLocationPermission(): Promise<void> {
    const permission = await locationProvider.getPermission();
    if (isFollowingLocation() && permission !== 'granted') {
      await fallBackToSystem(permission);
    }
  }

  async function updateLocation(): Promise<void> {
    if (isFollowingLocation()) {
      await checkLocationPermission();
      await locateZone();
    } else if (
      store.getState().locationIssue?.type === 'permissionBlocked' &&
      (await locationProvider.getPermission()) === 'granted'
    ) {
      // The user followed the banner's link to the system settings and granted the permission.
      await followLocation();
    }
  }

  async function answerBorderQuestion(zoneId: string): Promise<void> {
    const issue = store.getState().locationIssue;
    if (issue?.type === 'nearBorder') {
      await borderAnswer.saveValues({ likeliestZoneId: issue.zoneIds[0], chosenZoneId: zoneId });
      await saveAndApplyZone(issue.fix, zoneId);
    }
  }

  function cancelRequest(): void {
    activeRequestId += 1;
    store.setState({ isLocating: false });
  }

  return {
    loadState: borderAnswer.loadValues,
    followLocation: () => followLocation().catch(reportSaveFailure),
    checkLocationPermission: () => checkLocationPermission().catch(reportSaveFailure),
    updateLocation: () => updateLocation().catch(reportSaveFailure),
    answerBorderQuestion: (zoneId) => answerBorderQuestion(zoneId).catch(reportSaveFailure),
    cancelRequest,
  };
}
