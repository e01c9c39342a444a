import type { Settings } from '@/models/Settings';
import { createServices } from '@/services/createServices';
import { createFakePlatform, type FakePlatform } from '@dev/fakes/createFakePlatform';

/** Installs fake timers with true time at `isoTime`, and returns a new simulated phone. */
export function createPhoneAt(isoTime = '2027-01-01T00:00:00Z') {
  jest.useFakeTimers({ now: new Date(isoTime) });
  return createFakePlatform();
}

/** Starts a new process on `phone`, past first launch and with no UI. Call it again to restart. */
export async function startServices(phone: FakePlatform, settings: Partial<Settings> = {}) {
  const services = createServices(phone);
  await advanceUntilSettled(services.loadState());
  await services.settings.saveValues({ firstLaunchCompleted: true, ...settings });
  return services;
}

/** Fires fake timers one at a time until `promise` settles, and returns its result. */
export async function advanceUntilSettled<Result>(promise: Promise<Result>) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) {
    if (jest.getTimerCount() === 0) {
      throw new Error('The promise is pending and no timer is scheduled');
    }
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}
