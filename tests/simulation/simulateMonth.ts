import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { isRootRefused } from '@/services/root/isRootRefused';
import { advanceUntilSettled } from '@tests/support/startServices';

import { clearFaults, FAULTS, ZONE_IDS } from './faults';
import { CLOCK_TOLERANCE_MS } from './InvariantMonitor';
import { Simulation } from './Simulation';

const MONTH_MS = 30 * DAY_MS;
const MAX_FAULT_PERIOD_MS = 6 * HOUR_MS;
const MAX_CONCURRENT_FAULT_COUNT = 4;
/** The longest time for which the client avoids a server that limited its rate. */
const MAX_RATE_BACKOFF_MS = 32 * MINUTE_MS;
/** Exceeds an unanswered superuser prompt. */
const MAX_RUN_DURATION_MS = 2 * MINUTE_MS;

async function finishFirstLaunch(simulation: Simulation) {
  const { suLauncher } = simulation.phone;
  suLauncher.getStartupLatencyMs = () => simulation.getRandomInteger(50, 300);
  suLauncher.getCommandLatencyMs = () => simulation.getRandomInteger(10, 30);
  clearFaults(simulation);

  await simulation.openApp();
  await simulation.getServices().settings.saveValues({
    firstLaunchCompleted: true,
    mode: simulation.getRandomFraction() < 0.75 ? 'root' : 'rootless',
    server: simulation.getRandomItem(['pool.ntp.org', 'time.example.net']),
    protocol: simulation.getRandomItem(['ntp', 'ntp', 'sntp', 'burst']),
    intervalMin: simulation.getRandomItem([30, 60, 180]),
    syncNotify: true,
    tzMode: simulation.getRandomItem(['system', 'location', 'zone']),
    tzZone: simulation.getRandomItem(ZONE_IDS),
  });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  simulation.closeApp();
}

/** Starts a run, by a tap or by waiting for the schedule, so that faults can begin inside it. */
async function startRun(simulation: Simulation) {
  const { backgroundScheduler, clock } = simulation.phone;
  if (simulation.getRandomFraction() < 0.7) {
    const dueMonotonicMs = (await backgroundScheduler.getNextRunMonotonicMs()) ?? 0;
    const delayMs = Math.ceil(dueMonotonicMs - clock.getMonotonicMs());
    await jest.advanceTimersByTimeAsync(Math.max(0, delayMs));
  }
  if (simulation.getRandomFraction() < 0.4) {
    const services = await simulation.openApp();
    void services?.sync.runSync({ type: simulation.getRandomItem(['syncNow', 'checkOnly']) });
  }
}

/** Returns the names of the faults, which overlap. */
async function injectFaults(simulation: Simulation) {
  const faultCount = simulation.getRandomInteger(1, MAX_CONCURRENT_FAULT_COUNT + 1);
  const faultNames = Array.from({ length: faultCount }, () =>
    simulation.getRandomItem(Object.keys(FAULTS)),
  );
  for (const faultName of faultNames) {
    await startRun(simulation);
    await jest.advanceTimersByTimeAsync(simulation.getRandomInteger(0, SECOND_MS / 2));
    FAULTS[faultName](simulation);
  }
  await jest.advanceTimersByTimeAsync(simulation.getRandomInteger(0, MAX_FAULT_PERIOD_MS));
  // Android often ends a cached process between jobs, so a new process meets the same faults.
  if (simulation.getRandomFraction() < 0.5) {
    simulation.killProcess();
  }
  await jest.advanceTimersByTimeAsync(simulation.getRandomInteger(0, MAX_FAULT_PERIOD_MS));
  return faultNames;
}

/** The only user action that recovery may need is "Check root again". */
async function checkRootAgainIfRefused(simulation: Simulation) {
  const { loadState, rootShell } = simulation.getServices();
  await loadState();
  if (isRootRefused(rootShell.getState().access)) {
    simulation.monitor.isRootCheckRequested = true;
    await advanceUntilSettled(rootShell.probe());
    simulation.monitor.isRootCheckRequested = false;
  }
}

async function waitUntilIdle(simulation: Simulation) {
  const { sync } = simulation.getServices();
  const deadlineMs = Date.now() + MAX_RUN_DURATION_MS;
  while (sync.getState().activeTrigger !== null && Date.now() < deadlineMs) {
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }
}

/** True if a run since `sinceEpochMs` was stored as a success and left the time right. */
function hasSyncingResumed(simulation: Simulation, sinceEpochMs: number) {
  const { referenceClock, settings } = simulation.getServices();
  const event = simulation.monitor.storedEvents.at(-1);
  const reading = referenceClock.getReading();
  if (event?.result !== 'ok' || event.at < sinceEpochMs || reading.status !== 'synced') {
    return false;
  }
  const isReferenceRight = Math.abs(reading.referenceEpochMs - Date.now()) <= reading.errorBoundMs;
  const isClockSet = event.applied && Math.abs(reading.offsetMs) <= CLOCK_TOLERANCE_MS;
  return isReferenceRight && (isClockSet || settings.getState().mode === 'rootless');
}

async function checkRecovery(simulation: Simulation, faultNames: string[]) {
  simulation.closeApp();
  clearFaults(simulation);
  const clearedAtEpochMs = Date.now();
  await jest.advanceTimersByTimeAsync(MAX_RUN_DURATION_MS);
  await checkRootAgainIfRefused(simulation);

  const intervalMs = simulation.getServices().settings.getState().intervalMin * MINUTE_MS;
  await jest.advanceTimersByTimeAsync(MAX_RATE_BACKOFF_MS + intervalMs);
  await waitUntilIdle(simulation);
  if (!hasSyncingResumed(simulation, clearedAtEpochMs)) {
    simulation.monitor.reportViolation(`Syncing did not resume after: ${faultNames.join(', ')}`);
  }
  simulation.monitor.checkForLeaks();
}

/** Alternates faults and recovery for 30 days. The same `seed` gives the same month. */
export async function simulateMonth(seed: number) {
  const simulation = new Simulation(seed);
  const endEpochMs = Date.now() + MONTH_MS;
  await finishFirstLaunch(simulation);
  while (Date.now() < endEpochMs) {
    await checkRecovery(simulation, await injectFaults(simulation));
  }

  simulation.killProcess();
  const { syncEvents } = simulation.getServices().repositories;
  simulation.monitor.checkHistory(await syncEvents.getEventPage(Number.MAX_SAFE_INTEGER));
  return simulation.monitor;
}
