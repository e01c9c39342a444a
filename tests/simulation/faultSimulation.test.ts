import { simulateMonth } from './simulateMonth';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

test.each(SEEDS)('keeps every invariant through a month of faults with seed %d', async (seed) => {
  const { violations } = await simulateMonth(seed);

  expect(violations).toEqual([]);
});

test('produces every result within one month', async () => {
  const { storedEvents } = await simulateMonth(1);

  expect(new Set(storedEvents.map((event) => event.result))).toEqual(
    new Set(['ok', 'timeout', 'noNetwork', 'denied', 'badReply', 'setFailed']),
  );
});
