import { matchMeasuredMs } from '@tests/support/matchMeasuredMs';
import { openAssistSession } from '@tests/support/openAssistSession';
import { advanceUntilSettled, startServices } from '@tests/support/startServices';

const SYNC_DURATION_MS = 5000;

type Session = Awaited<ReturnType<typeof openAssistSession>>;

async function stepClockInSettings({ manualAssist, phone }: Session, stepMs: number) {
  await manualAssist.openDateSettings();
  phone.clock.stepWallClock(stepMs);
  phone.systemSettings.closePage();
  await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);
}

test('offers no target from a sync of an earlier boot', async () => {
  const { phone, closeSession } = await openAssistSession();
  closeSession();
  phone.clock.simulateReboot();
  phone.networkMonitor.setConnected(false);
  const { manualAssist } = await startServices(phone);

  manualAssist.openSession();
  await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);

  expect(manualAssist.getState().phase).toBe('unavailable');
});

test('counts down from the last sync while it refreshes', async () => {
  const { manualAssist } = await openAssistSession();

  manualAssist.startAttempt();

  expect(manualAssist.getState()).toMatchObject({ phase: 'counting', isRefreshing: true });
});

test('records a manual event with the new offset and the step that the user made', async () => {
  const session = await openAssistSession();

  await stepClockInSettings(session, -42_300);

  expect(session.sync.getState().lastOutcome?.event).toMatchObject({
    kind: 'manual',
    result: 'ok',
    applied: false,
    offsetMs: matchMeasuredMs(300),
    correctedMs: -42_300,
  });
});

test('derives the result from the last sync when the re-check fails', async () => {
  const session = await openAssistSession();
  session.phone.networkMonitor.setConnected(false);

  await stepClockInSettings(session, -42_300);

  expect(session.manualAssist.getState()).toMatchObject({
    verdict: 'done',
    offsetMs: matchMeasuredMs(300),
    checkFailure: { message: expect.stringContaining('No network') },
  });
});

test('does not record the step again when the check is repeated', async () => {
  const session = await openAssistSession();
  await stepClockInSettings(session, -42_300);

  session.manualAssist.repeatCheck();
  await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);

  expect(session.sync.getState().lastOutcome?.event).toMatchObject({
    kind: 'check',
    correctedMs: 0,
  });
});

test('records only the second step for a second attempt', async () => {
  const session = await openAssistSession();
  await stepClockInSettings(session, -47_000);

  session.manualAssist.startAttempt();
  await stepClockInSettings(session, 5000);

  expect(session.sync.getState().lastOutcome?.event.correctedMs).toBe(5000);
});

test('checks the result when the user opened Settings without the button', async () => {
  const { manualAssist, phone } = await openAssistSession();

  phone.appLifecycle.setForeground(false);
  phone.clock.stepWallClock(-42_000);
  phone.appLifecycle.setForeground(true);

  expect(manualAssist.getState().phase).toBe('checking');
});

test('checks the result in split screen, where the app stays in the foreground', async () => {
  const { manualAssist, phone } = await openAssistSession();
  jest.spyOn(phone.systemSettings, 'openPage').mockResolvedValue();
  await manualAssist.openDateSettings();

  phone.clock.stepWallClock(-42_000);

  expect(manualAssist.getState().phase).toBe('checking');
});

test('does not count a root correction as a step by the user', async () => {
  const session = await openAssistSession({ mode: 'root' });
  session.phone.suLauncher.access = 'granted';
  await advanceUntilSettled(session.sync.runSync({ type: 'interval' }));

  await stepClockInSettings(session, 0);

  expect(session.sync.getState().lastOutcome?.event).toMatchObject({
    kind: 'manual',
    correctedMs: 0,
  });
});

test('keeps counting after a visit to another app', async () => {
  const { manualAssist, phone } = await openAssistSession();

  phone.appLifecycle.setForeground(false);
  phone.appLifecycle.setForeground(true);

  expect(manualAssist.getState()).toMatchObject({ phase: 'counting', isRefreshing: false });
});

test('does not treat the end of a permission prompt as the return from Settings', async () => {
  const { manualAssist, phone } = await openAssistSession();
  phone.notifier.promptListeners.addListener(() => phone.appLifecycle.setForeground(false));
  jest.spyOn(phone.systemSettings, 'openPage').mockResolvedValue();
  await manualAssist.openDateSettings();

  phone.appLifecycle.setForeground(true);

  expect(manualAssist.getState().phase).toBe('counting');
});

test('replaces a result that was left open for an hour with a new attempt', async () => {
  const session = await openAssistSession();
  await stepClockInSettings(session, -42_000);

  session.phone.appLifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(3_600_000);
  session.phone.appLifecycle.setForeground(true);

  expect(session.manualAssist.getState()).toMatchObject({ phase: 'counting', isRefreshing: true });
});

test('ignores a check that finishes after the screen closed', async () => {
  const { manualAssist, phone, closeSession } = await openAssistSession();
  await manualAssist.openDateSettings();
  phone.systemSettings.closePage();

  closeSession();
  await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);

  expect(manualAssist.getState()).toEqual({ phase: 'closed' });
});

test('leaves no timer running after the screen closed', async () => {
  const { manualAssist, phone, closeSession } = await openAssistSession();
  await manualAssist.openDateSettings();

  closeSession();
  await jest.advanceTimersByTimeAsync(1);

  expect(phone.timer.pendingCount).toBe(0);
});

test.each<[string, (session: Session) => unknown]>([
  ['the user switches to another app', ({ phone }) => phone.appLifecycle.setForeground(false)],
  ['resetsSeconds is turned off', ({ settings }) => settings.saveValues({ resetsSeconds: false })],
  ['the screen closes', ({ closeSession }) => closeSession()],
])('sounds no pips after %s', async (_cause, triggerStop) => {
  const session = await openAssistSession();

  await triggerStop(session);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(session.phone.pipPlayer.getSoundedPips()).toEqual([]);
});

test('requests the notification permission that a fresh install reports as denied', async () => {
  const { manualAssist, phone } = await openAssistSession();
  phone.notifier.permission = 'denied';

  await manualAssist.openDateSettings();

  expect(phone.notifier.permission).toBe('granted');
});
