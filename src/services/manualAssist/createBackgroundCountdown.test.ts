import type { Settings } from '@/models/Settings';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import { openAssistSession } from '@tests/support/openAssistSession';

async function openDateSettings(settings: Partial<Settings> = {}) {
  const { manualAssist, phone } = await openAssistSession(settings);
  await manualAssist.openDateSettings();
  return phone;
}

test('shows the target and its count while Settings is in front', async () => {
  const phone = await openDateSettings();

  await jest.advanceTimersByTimeAsync(18_500);

  expect(phone.countdownOverlay.getFrame()).toMatchObject({
    title: 'Enter 14:33',
    dateText: 'Saturday, 9 January 2027',
    instruction: 'Press OK on the long pip',
    remainingSeconds: 12,
  });
});

test('keeps the target at 0 during the long pip', async () => {
  const phone = await openDateSettings();

  await jest.advanceTimersByTimeAsync(30_500);

  expect(phone.countdownOverlay.getFrame()).toMatchObject({
    title: 'Enter 14:33',
    remainingSeconds: 0,
  });
});

test('rolls over for a user who missed the long pip', async () => {
  const phone = await openDateSettings({ clock24: false });

  await jest.advanceTimersByTimeAsync(31_500);

  expect(phone.countdownOverlay.getFrame()).toMatchObject({
    title: 'Enter 2:34 PM',
    remainingSeconds: 59,
  });
});

test('rolls over with the minute of a device that keeps its seconds', async () => {
  const phone = await openDateSettings({ resetsSeconds: false });

  await jest.advanceTimersByTimeAsync(48_000);

  expect(phone.countdownOverlay.getFrame()).toMatchObject({
    title: 'Enter 14:33',
    instruction: 'Press OK before the countdown ends',
    remainingSeconds: 60,
  });
});

test('still shows a target just before the timeout', async () => {
  const phone = await openDateSettings();

  await jest.advanceTimersByTimeAsync(299_999);

  expect(phone.countdownOverlay.getFrame()?.title).toBe('Enter 14:38');
});

test('sounds the pips while Settings is in front', async () => {
  const phone = await openDateSettings();

  await jest.advanceTimersByTimeAsync(31_000);

  expect(phone.pipPlayer.getSoundedPips()).toHaveLength(6);
});

test.each<[string, (phone: FakePlatform) => unknown]>([
  ['on return', (phone) => phone.systemSettings.closePage()],
  ['when the time is set', (phone) => phone.clock.stepWallClock(-42_000)],
  ['when the notification is dismissed', (phone) => phone.countdownOverlay.dismissNotification()],
  ['after 5 minutes', () => jest.advanceTimersByTimeAsync(300_000)],
])('stops with the pips %s', async (_cause, triggerStop) => {
  const phone = await openDateSettings();

  await triggerStop(phone);
  await jest.advanceTimersByTimeAsync(1);

  expect(phone.countdownOverlay.getFrame()).toBeNull();
  expect(phone.pipPlayer.isPlaying).toBe(false);
});

test('stops after a step that Android does not report', async () => {
  const phone = await openDateSettings();
  jest.spyOn(phone.clock.stepListeners, 'notifyListeners').mockReturnValue();

  phone.clock.stepWallClock(-400);
  await jest.advanceTimersByTimeAsync(250);

  expect(phone.countdownOverlay.getFrame()).toBeNull();
});

test('continues after a time broadcast without a step, which the 24-hour switch sends', async () => {
  const phone = await openDateSettings();

  phone.clock.stepWallClock(0);

  expect(phone.countdownOverlay.getFrame()?.title).toBe('Enter 14:33');
});

test('follows a sync that finishes after Settings opened', async () => {
  const { manualAssist, phone, referenceClock } = await openAssistSession();
  await manualAssist.openDateSettings();

  await referenceClock.takeSnapshot({ offsetMs: -38_500, rttMs: 20, errorBoundMs: 10 });

  expect(phone.countdownOverlay.getFrame()?.remainingSeconds).toBe(27);
});

test('continues when the user sets the date before the time', async () => {
  const phone = await openDateSettings();

  phone.clock.stepWallClock(3 * 86_400_000);

  expect(phone.countdownOverlay.getFrame()?.title).toBe('Enter 14:33');
});

test('continues when the new date has another DST offset', async () => {
  const phone = await openDateSettings();
  phone.systemSettings.setTimeZoneId('Europe/Berlin');

  phone.clock.stepWallClock(180 * 86_400_000 - 3_600_000);

  expect(phone.countdownOverlay.getFrame()?.title).toBe('Enter 15:33');
});

test('shows the target in the zone that the user selects in Settings', async () => {
  const phone = await openDateSettings();

  phone.systemSettings.setTimeZoneId('Asia/Tokyo');

  expect(phone.countdownOverlay.getFrame()?.title).toBe('Enter 23:33');
});

test('opens Settings even if Android refuses the service', async () => {
  const { manualAssist, phone } = await openAssistSession();
  jest.spyOn(phone.countdownOverlay, 'startCountdown').mockRejectedValue(new Error('Not allowed'));

  await manualAssist.openDateSettings();

  expect(phone.systemSettings.visiblePage).toBe('dateAndTime');
});
