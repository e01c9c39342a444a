import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { matchMeasuredMs } from '@tests/support/matchMeasuredMs';

import { Simulation } from './Simulation';

/** The app is open in root mode with an hourly interval, and the clock is 3 s behind. */
async function startSimulation() {
  const simulation = new Simulation(1);
  simulation.phone.suLauncher.access = 'granted';
  simulation.phone.clock.stepWallClock(-3000);
  await simulation.openApp();
  await simulation.getServices().settings.saveValues({ firstLaunchCompleted: true, mode: 'root' });
  return simulation;
}

function getEvents(simulation: Simulation) {
  return simulation.getServices().repositories.syncEvents.getEventPage(10);
}

test('after process death during the query, the next interval run corrects the clock', async () => {
  const simulation = await startSimulation();
  void simulation.getServices().sync.runSync({ type: 'syncNow' });
  await jest.advanceTimersByTimeAsync(30);
  expect(simulation.phone.udpTransport.openSocketCount).toBe(1);

  simulation.killProcess();
  await jest.advanceTimersByTimeAsync(HOUR_MS + MINUTE_MS);

  expect(await getEvents(simulation)).toMatchObject([
    { kind: 'auto', applied: true, correctedMs: matchMeasuredMs(3000) },
  ]);
});

test('after process death between setting the clock and storing the event, the correction is not repeated', async () => {
  const simulation = await startSimulation();
  const { repositories, sync } = simulation.getServices();
  const { addEvent } = repositories.syncEvents;
  repositories.syncEvents.addEvent = (event) => {
    simulation.killProcess();
    return addEvent(event);
  };

  void sync.runSync({ type: 'syncNow' });
  await jest.advanceTimersByTimeAsync(HOUR_MS + MINUTE_MS);

  expect(await getEvents(simulation)).toMatchObject([
    { kind: 'auto', correctedMs: matchMeasuredMs(0) },
  ]);
  expect(simulation.phone.clock.getTrueOffsetMs()).toEqual(matchMeasuredMs(0));
});

test.each([
  {
    isCommitted: false,
    expected: { intervalMin: 60, server: 'pool.ntp.org' },
    intervalMs: 3_600_000,
  },
  {
    isCommitted: true,
    expected: { intervalMin: 15, server: 'time.example.net' },
    intervalMs: 900_000,
  },
])(
  'after process death during a settings write, the settings and the schedule agree (committed: $isCommitted)',
  async ({ isCommitted, expected, intervalMs }) => {
    const simulation = await startSimulation();
    const { backgroundScheduler, keyValueStorage } = simulation.phone;
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    jest.spyOn(keyValueStorage, 'setItem').mockImplementationOnce(async (key, value) => {
      if (isCommitted) {
        keyValueStorage.items.set(key, value);
      }
      simulation.killProcess();
    });

    void simulation
      .getServices()
      .settings.saveValues({ intervalMin: 15, server: 'time.example.net' });
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(simulation.getServices().settings.getState()).toMatchObject({
      ...expected,
      mode: 'root',
    });
    expect(backgroundScheduler.schedule.intervalMs).toBe(intervalMs);
  },
);
