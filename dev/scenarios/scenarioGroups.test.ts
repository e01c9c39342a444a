import { advanceUntilSettled } from '@tests/support/startServices';

import { SCENARIO_GROUPS } from './scenarioGroups';
import { startScenario } from './startScenario';

const scenarioEntries = Object.values(SCENARIO_GROUPS).flatMap((group) => Object.entries(group));

test('no two scenarios share a name', () => {
  const names = scenarioEntries.map(([name]) => name);

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

test('a scenario starts at 14:32:37.4 in Berlin unless it gives a time', async () => {
  jest.useFakeTimers();

  const { phone } = await advanceUntilSettled(startScenario({ description: '' }));

  expect(phone.systemSettings.getLocalDateTime()).toEqual({
    date: '2027-01-09',
    time: '14:32',
    seconds: '37.400',
  });
});
