import { startAndroidPlatform } from '@tests/support/native/startAndroidPlatform';

async function startHourlySchedule() {
  const { backgroundScheduler } = startAndroidPlatform().platform;
  const runTask = jest.fn().mockResolvedValue(undefined);
  jest.requireActual('./defineBackgroundTask').defineBackgroundTask(runTask);
  await backgroundScheduler.setSchedule({ intervalMs: 3_600_000, syncOnBoot: true });
  return { backgroundScheduler, runTask };
}

describe('createBackgroundScheduler', () => {
  it('runs the defined task after the interval', async () => {
    const { runTask } = await startHourlySchedule();

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(runTask.mock.calls).toEqual([['interval']]);
  });

  it('runs a retry with its trigger', async () => {
    const { backgroundScheduler, runTask } = await startHourlySchedule();

    await backgroundScheduler.scheduleRetry('boot', 60_000);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(runTask.mock.calls).toEqual([['boot']]);
  });

  it('does not run a cancelled retry', async () => {
    const { backgroundScheduler, runTask } = await startHourlySchedule();
    await backgroundScheduler.scheduleRetry('boot', 60_000);

    await backgroundScheduler.cancelRetry();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(runTask).not.toHaveBeenCalled();
  });

  it('reports the next run one interval after a restart of the interval', async () => {
    const { backgroundScheduler } = await startHourlySchedule();
    await jest.advanceTimersByTimeAsync(50_000);

    await backgroundScheduler.restartInterval();

    expect(await backgroundScheduler.getNextRunMonotonicMs()).toBe(3_660_000);
  });
});
