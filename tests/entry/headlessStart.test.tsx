import type { Settings } from '@/models/Settings';
import type { BackgroundTrigger } from '@/platform/BackgroundScheduler';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import { createNativePhone } from '@tests/support/native/createNativePhone';
import { defineNativeModules } from '@tests/support/native/defineNativeModules';
import { advanceUntilSettled, startServices } from '@tests/support/startServices';

/** Returns a phone on which first launch is finished and the app is not running. */
async function createConfiguredPhone(settings: Partial<Settings> = {}) {
  const phone = createNativePhone();
  phone.suLauncher.access = 'granted';
  await startServices(phone, settings);
  phone.appLifecycle.setForeground(false);
  return phone;
}

/** Evaluates index.ts, renders nothing, and resolves when the job is finished. */
async function runHeadlessJob(phone: FakePlatform, trigger: BackgroundTrigger) {
  const native = defineNativeModules(phone);
  native.notifications.permission.status = 'granted';
  jest.requireActual('../../index');
  await advanceUntilSettled(native.syncScheduler.executeTask('sixpip-sync', trigger));
  return native;
}

beforeEach(() => {
  jest.resetModules();
  // react-native-udp logs each bind and close in a development build.
  jest.spyOn(console, 'log').mockImplementation();
});

describe('index.ts without an activity', () => {
  it('sets the clock of a rooted phone that booted in 1970', async () => {
    const phone = await createConfiguredPhone({ mode: 'root' });
    phone.clock.simulateReboot(0);

    await runHeadlessJob(phone, 'boot');

    expect(Math.abs(phone.clock.getTrueOffsetMs())).toBeLessThan(5);
  });

  it('notifies a rootless user whose clock is over the threshold', async () => {
    const phone = await createConfiguredPhone();
    phone.clock.stepWallClock(42_000);

    const { notifications } = await runHeadlessJob(phone, 'interval');

    expect([...notifications.visibleRequests.values()]).toMatchObject([
      { content: { title: 'Clock is off by 42 s — tap to set' } },
    ]);
  });

  it('stores the event for the next process', async () => {
    const phone = await createConfiguredPhone();

    await runHeadlessJob(phone, 'interval');

    const { repositories } = await startServices(phone);
    expect(await repositories.syncEvents.getEventPage(10)).toMatchObject([
      { kind: 'check', result: 'ok' },
    ]);
  });

  it('holds no wake lock, shell or timeout when the job is finished', async () => {
    const phone = await createConfiguredPhone({ mode: 'root' });
    phone.clock.stepWallClock(-3000);

    await runHeadlessJob(phone, 'interval');

    expect(phone.suLauncher.launchCount).toBe(1);
    expect(phone.suLauncher.openSessionCount).toBe(0);
    expect(phone.powerManager.wakeLocks.size).toBe(0);
    expect(phone.timer.pendingCount).toBe(0);
  });
});
