import { DURATION_INPUTS } from './durationInputs';

function parseInput(key, text) {
  const result = DURATION_INPUTS[key].schema.safeParse(text);
  return result.success ? result.data : result.error.issues[0].message;
}

test.each([
  '5000',
  ' 5000 ',
  '5 000',
  '5\u202f000',
  '5,000',
  '5.000',
  '５０００',
  '05000',
  '+5000',
  '5000ms',
  '5 s',
])('a timeout typed as "%s" is 5000 ms', (text) => {
  expect(parseInput('timeoutMs', text)).toBe(5000);
});

test.each(['1.1', '1,1', '1,10', '1100 ms'])('a threshold typed as "%s" is 1100 ms', (text) => {
  expect(parseInput('thresholdMs', text)).toBe(1100);
});

test.each(['90', '90.0', '90 min', '1,5 h', '1.5 Hours'])(
  'an interval typed as "%s" is 90 minutes',
  (text) => {
    expect(parseInput('intervalMin', text)).toBe(90);
  },
);

test.each([
  ['timeoutMs', '500', 500],
  ['timeoutMs', '30000', 30_000],
  ['intervalMin', '15', 15],
  ['intervalMin', '1440', 1440],
  ['thresholdMs', '1', 1000],
  ['thresholdMs', '3600', 3_600_000],
])('%s accepts its limit %s', (key, text, expected) => {
  expect(parseInput(key, text)).toBe(expected);
});

test.each([
  ['timeoutMs', '499', '500–30000 ms'],
  ['timeoutMs', '30001', '500–30000 ms'],
  ['intervalMin', '14', '15 min–24 h'],
  ['intervalMin', '1441', '15 min–24 h'],
  ['intervalMin', '-60', '15 min–24 h'],
  ['intervalMin', '99999999999999999999999', '15 min–24 h'],
  ['thresholdMs', '0,5', '1–3600 s'],
  ['thresholdMs', '3601', '1–3600 s'],
])('%s rejects %s with its range', (key, text, expected) => {
  expect(parseInput(key, text)).toBe(expected);
});

test.each(['', '  ', 'soon', '1e2', '0x20', '1 5', '1.2.3', '30 days'])(
  '"%s" is not a number',
  (text) => {
    expect(parseInput('intervalMin', text)).toBe('Enter a number: 15 min–24 h');
  },
);

test('a fraction of a minute is rejected for its decimals', () => {
  expect(parseInput('intervalMin', '20,5')).toBe('Use fewer decimals: 15 min–24 h');
});

test('a separator with two valid readings is rejected with both', () => {
  expect(parseInput('thresholdMs', '1,500')).toMatch(/^Did you mean 1\.5 or 1500\?/);
});
