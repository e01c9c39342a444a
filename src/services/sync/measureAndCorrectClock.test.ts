import { matchMeasuredMs } from '@tests/support/matchMeasuredMs';
import { startRootedPhone, startSyncProcess } from '@tests/support/startRootedPhone';

describe('event', () => {
  test.each([
    { mode: 'root', type: 'syncNow', kind: 'manual', applied: true },
    { mode: 'root', type: 'interval', kind: 'auto', applied: true },
    { mode: 'root', type: 'boot', kind: 'boot', applied: true },
    { mode: 'root', type: 'checkOnly', kind: 'check', applied: false },
    { mode: 'root', type: 'manualAssistOpen', kind: 'check', applied: false },
    { mode: 'rootless', type: 'syncNow', kind: 'check', applied: false },
    { mode: 'rootless', type: 'interval', kind: 'check', applied: false },
    { mode: 'rootless', type: 'boot', kind: 'boot', applied: false },
  ] as const)('of $type in $mode mode is $kind', async ({ mode, type, kind, applied }) => {
    const { finishSync, getEvents, phone } = await startRootedPhone(3000, { mode });

    await finishSync({ type });

    expect(await getEvents()).toMatchObject([{ kind, applied, result: 'ok' }]);
    expect(phone.suLauncher.launchCount).toBe(applied ? 1 : 0);
  });

  test('holds the measurement, the correction and reference time', async () => {
    const { finishSync } = await startRootedPhone(3000);

    expect((await finishSync()).event).toEqual({
      at: matchMeasuredMs(Date.parse('2027-01-01T00:00:00.072Z')),
      kind: 'manual',
      server: 'pool.ntp.org',
      offsetMs: matchMeasuredMs(3000),
      rttMs: matchMeasuredMs(18),
      applied: true,
      correctedMs: matchMeasuredMs(3000),
      result: 'ok',
      stratum: 2,
      monotonicMs: 10_072,
      bootCount: 1,
    });
  });

  test('of a return from Manual assist holds the new offset and the user’s step', async () => {
    const { finishSync } = await startRootedPhone(300);

    const { event } = await finishSync({ type: 'manualAssistReturn', clockStepMs: 41_700 });

    expect(event).toMatchObject({
      kind: 'manual',
      applied: false,
      offsetMs: matchMeasuredMs(300),
      correctedMs: 41_700,
    });
  });

  test.each([
    { response: 'silent', result: 'timeout' },
    { response: 'unsynchronized', result: 'badReply' },
  ] as const)(
    'of a server that is $response is $result, with no su call',
    async ({ response, result }) => {
      const { finishSync, phone } = await startRootedPhone();
      phone.udpTransport.configureAllServers({ response });

      const { event } = await finishSync();

      expect(event).toMatchObject({ result, offsetMs: null, rttMs: null, correctedMs: 0 });
      expect(phone.suLauncher.launchCount).toBe(0);
    },
  );
});

test('passes on the cause of a failed query', async () => {
  const { finishSync, phone } = await startRootedPhone();
  phone.networkMonitor.setConnected(false);

  expect(await finishSync()).toMatchObject({
    event: { result: 'noNetwork' },
    failure: { message: 'No network connection' },
  });
});

test('stores the details of the server that answered', async () => {
  const { finishSync, repositories } = await startRootedPhone(0, { protocol: 'sntp' });

  await finishSync();

  expect(repositories.serverInfo.getState().record).toMatchObject({
    host: 'pool.ntp.org',
    ip: '192.0.2.1',
    fetchedAt: matchMeasuredMs(Date.parse('2027-01-01T00:00:00.018Z')),
  });
});

test('reports an error when the shell exits 0 and changes nothing', async () => {
  const { finishSync, phone } = await startRootedPhone(7000);
  phone.suLauncher.programs.alarmBehavior = 'ignored';
  phone.suLauncher.programs.dateBehavior = 'ignored';

  expect(await finishSync()).toMatchObject({
    event: { result: 'setFailed', applied: false, correctedMs: 0, offsetMs: matchMeasuredMs(7000) },
    failure: { message: 'The clock could not be set' },
  });
});

test('syncs again after a hung shell has timed out', async () => {
  const { finishSync, getEvents, phone } = await startRootedPhone();
  phone.suLauncher.isShellHung = true;
  await finishSync();

  phone.suLauncher.isShellHung = false;
  await finishSync();

  expect(await getEvents()).toMatchObject([{ result: 'setFailed' }, { result: 'ok' }]);
});

test('does not add the offset to a clock that it has corrected', async () => {
  const { finishSync, phone, referenceClock } = await startRootedPhone();
  phone.clock.setWallClock(Date.parse('2000-01-01T00:00:00Z'));

  await finishSync();

  expect(referenceClock.getReading()).toMatchObject({
    referenceEpochMs: matchMeasuredMs(Date.parse('2027-01-01T00:00:00.218Z')),
    offsetMs: matchMeasuredMs(0),
  });
});

test('does not add the offset after a reboot, although no broadcast reported the set', async () => {
  const { phone } = await startRootedPhone(3000);
  jest.spyOn(phone.systemSettings, 'subscribeToTimeChanges').mockReturnValue(() => undefined);
  await (await startSyncProcess(phone)).finishSync();

  phone.clock.simulateReboot();
  const { referenceClock } = await startSyncProcess(phone);

  expect(referenceClock.getReading()).toMatchObject({
    status: 'notCheckedSinceRestart',
    offsetMs: matchMeasuredMs(0),
  });
});

test.each([
  { moment: 'the first exchange', delayMs: 9 },
  { moment: 'the last exchange', delayMs: 63 },
  { moment: 'the start of su', delayMs: 110 },
  { moment: 'the first command', delayMs: 185 },
])('sets the right time despite a clock change during $moment', async ({ delayMs }) => {
  const { finishSync, phone } = await startRootedPhone();
  setTimeout(() => phone.clock.stepWallClock(600_000), delayMs);

  await finishSync();

  expect(phone.clock.getTrueOffsetMs()).toEqual(matchMeasuredMs(0));
});

test('leaves the clock alone if the user leaves root mode during the query', async () => {
  const { finishSync, phone, settings } = await startRootedPhone(3000);
  setTimeout(() => settings.saveValues({ mode: 'rootless' }), 9);

  await finishSync();

  expect(phone.clock.getTrueOffsetMs()).toBe(3000);
});
