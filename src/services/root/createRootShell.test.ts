import { startRootedPhone } from '@tests/support/startRootedPhone';
import { advanceUntilSettled } from '@tests/support/startServices';

describe('probe', () => {
  test.each([
    { access: 'granted', expected: 'granted' },
    { access: 'denied', expected: 'denied' },
    { access: 'unanswered', expected: 'denied' },
    { access: 'absent', expected: 'absent' },
    { access: 'hidden', expected: 'absent' },
  ] as const)('reports $expected when su is $access', async ({ access, expected }) => {
    const { phone, rootShell } = await startRootedPhone();
    phone.suLauncher.access = access;

    expect(await advanceUntilSettled(rootShell.probe())).toBe(expected);
    expect(phone.suLauncher.openSessionCount).toBe(0);
  });

  test.each([
    { output: 'uid=10234(u0_a234) gid=10234(u0_a234)', expected: 'denied' },
    { output: 'WARNING: linker: unused DT entry\nuid=0(root) gid=0(root)', expected: 'granted' },
  ])('reports $expected when id prints $output', async ({ output, expected }) => {
    const { phone, rootShell } = await startRootedPhone();
    jest
      .spyOn(phone.suLauncher.programs, 'executeCommand')
      .mockReturnValue({ exitCode: 0, output });

    expect(await advanceUntilSettled(rootShell.probe())).toBe(expected);
  });

  test('accepts a grant that takes 70 s', async () => {
    const { phone, rootShell } = await startRootedPhone();
    phone.suLauncher.getStartupLatencyMs = () => 70_000;

    expect(await advanceUntilSettled(rootShell.probe())).toBe('granted');
  });

  test('shows one prompt for simultaneous calls', async () => {
    const { phone, rootShell } = await startRootedPhone();

    await advanceUntilSettled(Promise.all([rootShell.probe(), rootShell.probe()]));

    expect(phone.suLauncher.launchCount).toBe(1);
  });

  test('publishes absent if the first probe ends in an I/O error', async () => {
    const { phone, rootShell } = await startRootedPhone(0, { mode: 'rootless' });
    jest.spyOn(phone.suLauncher, 'openSession').mockRejectedValueOnce(new Error('EMFILE'));

    await advanceUntilSettled(rootShell.probe());

    expect(rootShell.getState().access).toBe('absent');
  });

  test('makes no offer to switch after a refusal in rootless mode', async () => {
    const { phone, rootShell } = await startRootedPhone(0, { mode: 'rootless' });
    phone.suLauncher.access = 'denied';

    await advanceUntilSettled(rootShell.probe());

    expect(rootShell.getState()).toEqual({ access: 'denied', isRootlessOfferPending: false });
  });
});

describe('setTimeZone', () => {
  test.each(['Europe/Berlin', 'America/Port-au-Prince', 'America/Argentina/Salta', 'Etc/GMT+5'])(
    'sets %s',
    async (zoneId) => {
      const { phone, rootShell } = await startRootedPhone();

      expect(await advanceUntilSettled(rootShell.setTimeZone(zoneId))).toBe('applied');
      expect(phone.systemSettings.getTimeZoneId()).toBe(zoneId);
    },
  );

  test.each(['', 'UTC; id', '$(id)', 'Europe/Berlin\nid', 'Europe/Berlin\n', '--help', '../UTC'])(
    'keeps %j away from the shell',
    async (zoneId) => {
      const { phone, rootShell } = await startRootedPhone();

      expect(await rootShell.setTimeZone(zoneId)).toBe('failed');
      expect(phone.suLauncher.launchCount).toBe(0);
    },
  );

  test('fails for a zone that the phone lacks', async () => {
    const { phone, rootShell } = await startRootedPhone();
    phone.systemSettings.zoneOffsetOverrides.set('Europe/Kyiv', null);

    expect(await advanceUntilSettled(rootShell.setTimeZone('Europe/Kyiv'))).toBe('failed');
  });

  test('waits for the new zone to reach the process', async () => {
    const { phone, rootShell } = await startRootedPhone();
    phone.suLauncher.programs.alarmBehavior = 'ignored';
    setTimeout(() => phone.systemSettings.setTimeZoneId('Asia/Tokyo'), 800);

    expect(await advanceUntilSettled(rootShell.setTimeZone('Asia/Tokyo'))).toBe('applied');
  });
});

test.each([
  { method: 'disableAutoTime', expected: { autoTime: false, autoTimeZone: true } },
  { method: 'disableAutoTimeZone', expected: { autoTime: true, autoTimeZone: false } },
] as const)('$method changes only its own setting', async ({ method, expected }) => {
  const { phone, rootShell } = await startRootedPhone();
  phone.systemSettings.autoTime = true;
  phone.systemSettings.autoTimeZone = true;

  expect(await advanceUntilSettled(rootShell[method]())).toBe('applied');
  expect(phone.systemSettings).toMatchObject(expected);
});

test('does not call su for a command that was queued behind a refusal', async () => {
  const { phone, rootShell } = await startRootedPhone();
  phone.suLauncher.access = 'denied';

  const outcomes = await advanceUntilSettled(
    Promise.all([rootShell.setTime(Date.now()), rootShell.setTimeZone('Asia/Tokyo')]),
  );

  expect(outcomes).toEqual(['denied', 'denied']);
  expect(phone.suLauncher.launchCount).toBe(1);
});

test('does not treat an I/O error as a refusal', async () => {
  const { phone, rootShell } = await startRootedPhone();
  jest.spyOn(phone.suLauncher, 'openSession').mockRejectedValueOnce(new Error('EMFILE'));

  expect(await advanceUntilSettled(rootShell.setTime(Date.now()))).toBe('failed');
  expect(await advanceUntilSettled(rootShell.setTime(Date.now()))).toBe('applied');
});
