import * as fc from 'fast-check';

import { formatAtOffset } from '@/utils/formatTime';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import { startRootedPhone } from '@tests/support/startRootedPhone';
import { advanceUntilSettled } from '@tests/support/startServices';

import type { RootShell } from './RootShell';

function setTrueTime(rootShell: RootShell) {
  return advanceUntilSettled(rootShell.setTime(Date.now()));
}

/** The first latency is that of `id`. */
function scriptCommandLatencies(phone: FakePlatform, latenciesMs: number[]) {
  phone.suLauncher.getCommandLatencyMs = () => latenciesMs.shift() ?? 20;
}

test('adds the time that the superuser prompt took', async () => {
  const { phone, rootShell } = await startRootedPhone();
  phone.suLauncher.getStartupLatencyMs = () => 9000;

  expect(await setTrueTime(rootShell)).toBe('applied');
  expect(phone.clock.getTrueOffsetMs()).toBe(0);
});

test('repeats the command with its measured latency added', async () => {
  const { phone, rootShell } = await startRootedPhone();

  await setTrueTime(rootShell);

  expect(phone.suLauncher.executedCommands).toEqual([
    'id',
    'cmd alarm set-time 1798761600102',
    'cmd alarm set-time 1798761600144',
  ]);
});

test('stops after three attempts when the latency keeps changing', async () => {
  const { phone, rootShell } = await startRootedPhone();
  scriptCommandLatencies(phone, [20, 10, 40, 70]);

  expect(await setTrueTime(rootShell)).toBe('applied');
  expect(phone.suLauncher.executedCommands.slice(1)).toHaveLength(3);
});

test('recovers from one slow command', async () => {
  const { phone, rootShell } = await startRootedPhone();
  scriptCommandLatencies(phone, [20, 900]);

  await setTrueTime(rootShell);

  expect(phone.clock.getTrueOffsetMs()).toBe(-2);
});

test('sets the clock again when another process steps it before the read-back', async () => {
  const { phone, rootShell } = await startRootedPhone();
  // The second attempt takes effect at 144 ms, and is read back at 146 ms.
  setTimeout(() => phone.clock.stepWallClock(600_000), 145);

  await setTrueTime(rootShell);

  expect(phone.clock.getTrueOffsetMs()).toBe(0);
});

test.each(['failing', 'ignored'] as const)(
  'uses date on a second boundary when cmd alarm is %s',
  async (alarmBehavior) => {
    const { phone, rootShell } = await startRootedPhone(3456);
    phone.suLauncher.programs.alarmBehavior = alarmBehavior;

    await setTrueTime(rootShell);

    expect(phone.suLauncher.executedCommands.at(-1)).toBe('date -u 010100002027.02');
    expect(phone.clock.getTrueOffsetMs()).toBe(0);
  },
);

test('does not mistake a sub-second step by another process for the latency of date', async () => {
  const { phone, rootShell } = await startRootedPhone();
  phone.suLauncher.programs.alarmBehavior = 'failing';
  // The first `date` takes effect at 1020 ms, and is read back at 1022 ms.
  setTimeout(() => phone.clock.stepWallClock(600), 1021);

  await setTrueTime(rootShell);

  expect(phone.clock.getTrueOffsetMs()).toBe(0);
});

test('measures no latency from a date that left the clock ahead', async () => {
  const { phone, rootShell } = await startRootedPhone(-600);
  phone.suLauncher.programs.alarmBehavior = 'failing';
  phone.suLauncher.programs.dateBehavior = 'failing';

  await setTrueTime(rootShell);

  expect(phone.suLauncher.executedCommands.slice(2)).toEqual(['date -u 010100002027.01']);
});

test('computes the date argument after a timer that fired seconds late', async () => {
  const { phone, rootShell } = await startRootedPhone();
  phone.suLauncher.programs.alarmBehavior = 'failing';
  const startTimeout = phone.timer.startTimeout.bind(phone.timer);
  phone.timer.startTimeout = (delayMs, callback) => startTimeout(delayMs + 10_000, callback);

  await setTrueTime(rootShell);

  expect(phone.clock.getTrueOffsetMs()).toBe(0);
});

test.each([
  { offsetMs: 7100, expectedOffsetMs: 100 },
  { offsetMs: 7400, expectedOffsetMs: 400 },
  { offsetMs: 7600, expectedOffsetMs: -400 },
  { offsetMs: 7900, expectedOffsetMs: -100 },
])(
  'corrects $offsetMs ms to the nearest second when date keeps the old fraction',
  async ({ offsetMs, expectedOffsetMs }) => {
    const { phone, rootShell } = await startRootedPhone(offsetMs);
    phone.suLauncher.programs.alarmBehavior = 'failing';
    phone.suLauncher.programs.dateBehavior = 'keepsFraction';

    await setTrueTime(rootShell);

    expect(phone.clock.getTrueOffsetMs()).toBe(expectedOffsetMs);
  },
);

test.each([7000, 10, -10, -500])(
  'fails when the commands exit 0 and leave an offset of %d ms unchanged',
  async (offsetMs) => {
    const { phone, rootShell } = await startRootedPhone(offsetMs);
    phone.suLauncher.programs.alarmBehavior = 'ignored';
    phone.suLauncher.programs.dateBehavior = 'ignored';

    expect(await setTrueTime(rootShell)).toBe('failed');
  },
);

test('fails when date prints the requested time without setting it', async () => {
  const { phone, rootShell } = await startRootedPhone();
  phone.suLauncher.programs.alarmBehavior = 'failing';
  phone.suLauncher.programs.dateBehavior = 'failing';

  expect(await setTrueTime(rootShell)).toBe('failed');
});

test('closes a hung shell after a timeout of 5 s', async () => {
  const { phone, rootShell } = await startRootedPhone();
  phone.suLauncher.isShellHung = true;

  expect(await setTrueTime(rootShell)).toBe('failed');
  expect(new Date().toISOString()).toBe('2027-01-01T00:00:05.102Z');
  expect(phone.suLauncher.openSessionCount).toBe(0);
});

test.each(['working', 'failing'] as const)(
  'keeps the system zone out of the value when cmd alarm is %s',
  async (alarmBehavior) => {
    const { phone, rootShell } = await startRootedPhone();
    const { clock, suLauncher, systemSettings } = phone;
    suLauncher.programs.alarmBehavior = alarmBehavior;
    systemSettings.setTimeZoneId('Europe/Moscow');
    const startMonotonicMs = clock.getMonotonicMs();

    await advanceUntilSettled(rootShell.setTime(1_798_761_600_000));

    const wallClockMs = clock.getWallClockMs();
    const offsetMin = systemSettings.getSystemOffsetMin(wallClockMs);
    expect(wallClockMs - (clock.getMonotonicMs() - startMonotonicMs)).toBe(1_798_761_600_000);
    expect(formatAtOffset(wallClockMs, offsetMin, 'HH:mm')).toBe('03:00');
    expect(systemSettings.getTimeZoneId()).toBe('Europe/Moscow');
  },
);

test('corrects any wall clock from 1970 to 2100 at any constant latency', async () => {
  const wallClocksMs = fc.integer({ min: 0, max: Date.parse('2100-01-01T00:00:00Z') });
  const latenciesMs = fc.integer({ min: 3, max: 1500 });
  const alarmBehaviors = fc.constantFrom('working', 'failing', 'ignored');

  await fc.assert(
    fc.asyncProperty(
      wallClocksMs,
      latenciesMs,
      alarmBehaviors,
      async (wallClockMs, latencyMs, behavior) => {
        const { phone, rootShell } = await startRootedPhone();
        phone.clock.setWallClock(wallClockMs);
        phone.suLauncher.getCommandLatencyMs = () => latencyMs;
        phone.suLauncher.programs.alarmBehavior = behavior;

        await setTrueTime(rootShell);

        expect(phone.clock.getTrueOffsetMs()).toBe(0);
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
