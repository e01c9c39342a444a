import { getAssistVerdict } from './getAssistVerdict';

const ATTEMPT = {
  offsetMs: 3400,
  clockStepMs: -45_400,
  resetsSeconds: true,
  isAutoTimeEnabled: false,
};

test.each([
  ['1 s off', { offsetMs: -1000 }, 'done'],
  ['just over 1 s off', { offsetMs: 1001 }, 'mistimed'],
  [
    '30 s off on a device that keeps its seconds',
    { offsetMs: 30_000, resetsSeconds: false },
    'done',
  ],
  [
    '42 s off on a device that keeps its seconds',
    { offsetMs: 42_000, clockStepMs: 120_000, resetsSeconds: false },
    'mistimed',
  ],
  ['off with automatic time on', { isAutoTimeEnabled: true }, 'autoTimeEnabled'],
  ['off with no step', { clockStepMs: 0 }, 'unchanged'],
  ['under 2 s off with no step', { offsetMs: 1500, clockStepMs: 0 }, 'smallStepIgnored'],
  ['42 s ahead with no step', { offsetMs: -42_000, clockStepMs: 0 }, 'unchangedOrSecondsKept'],
  ['a minute off', { offsetMs: -59_700 }, 'wrongEntry'],
  ['off after a step of whole minutes', { offsetMs: 18_000, clockStepMs: -60_012 }, 'secondsKept'],
])('a clock that is %s (%j) has the verdict %s', (_description, changes, expected) => {
  expect(getAssistVerdict({ ...ATTEMPT, ...changes })).toBe(expected);
});
