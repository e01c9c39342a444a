import { advanceUntilSettled } from '@tests/support/startServices';

import { FakeTimeSource } from './fakeTimeSource';

async function queryOffsetMs(timeSource: FakeTimeSource) {
  const { offsetMs } = await advanceUntilSettled(timeSource.query('time.example', 'ntp', 5000));
  return offsetMs;
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));

test('returns the scripted offsets in order, and then 0', async () => {
  const timeSource = new FakeTimeSource();
  timeSource.queueResults({ offsetMs: 3000 }, { offsetMs: -40 });

  expect(await queryOffsetMs(timeSource)).toBe(3000);
  expect(await queryOffsetMs(timeSource)).toBe(-40);
  expect(await queryOffsetMs(timeSource)).toBe(0);
});

test('answers after the scripted delay', async () => {
  const timeSource = new FakeTimeSource();
  timeSource.queueResults({ delayMs: 800 });

  await queryOffsetMs(timeSource);

  expect(Date.now()).toBe(800);
});
