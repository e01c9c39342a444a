import { computeStatistics } from './computeStatistics';
import { describeTypicalDrift, explainDriftPerDay } from './describeDrift';

test.each([
  [11.1111, 'Your clock typically loses 960 ms a day (11 ppm).'],
  [-2.34, 'Your clock typically gains 202 ms a day (2.3 ppm).'],
  [2000, 'Your clock typically loses 2 min 53 s a day (2000 ppm).'],
  [-0.04, 'Your clock shows no measurable drift.'],
  [null, 'Typical drift needs two syncs at least 1 h apart, with no restart between them.'],
])('describes a typical drift of %p ppm', (medianDriftPpm, expectedText) => {
  expect(describeTypicalDrift(medianDriftPpm)).toBe(expectedText);
});

test.each([
  [
    { missingCorrectionCount: 3 },
    'Drift per day needs 3 more corrections, each at least 1 h after the last.',
  ],
  [
    { missingCorrectionCount: 1 },
    'Drift per day needs 1 more correction, at least 1 h after the last.',
  ],
  [{ driftPerDayMs: -60_000, medianDriftPpm: 11 }, 'Drift per day also counts sudden jumps.'],
  [{ driftPerDayMs: 60_000, medianDriftPpm: 690 }, null],
  [{ driftPerDayMs: 960, medianDriftPpm: 11 }, null],
])('explains drift per day in root mode for %j', (figures, expectedText) => {
  expect(explainDriftPerDay({ ...computeStatistics([]), ...figures }, 'root')).toBe(expectedText);
});

test('says that rootless mode has no drift per day', () => {
  expect(explainDriftPerDay(computeStatistics([]), 'rootless')).toBe(
    'Drift per day needs automatic corrections, which only root mode makes.',
  );
});
