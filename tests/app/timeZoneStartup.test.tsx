import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { advanceUntilSettled, startServices } from '@tests/support/startServices';
import { createTravelingPhone } from '@tests/support/startZoneMonitoring';

const loadedPackages: string[] = [];

function mockRecordLoad(packageName: string) {
  loadedPackages.push(packageName);
  return jest.requireActual(packageName);
}

jest.mock('moment-timezone', () => mockRecordLoad('moment-timezone'));
jest.mock('@photostructure/tz-lookup', () => mockRecordLoad('@photostructure/tz-lookup'));
jest.mock('@vvo/tzdb', () => mockRecordLoad('@vvo/tzdb'));

test('a background sync loads no zone data', async () => {
  const services = await startServices(createTravelingPhone(), {
    mode: 'root',
    tzMode: 'location',
    tzZone: 'Asia/Tokyo',
  });

  await advanceUntilSettled(services.runBackgroundTask('boot'));

  expect(await services.repositories.syncEvents.getEventPage(1)).toMatchObject([{ result: 'ok' }]);
  expect(loadedPackages).toEqual([]);
});

test.each([
  [{ tzMode: 'system' }, '01:00:00'],
  [{ tzMode: 'location', tzZone: 'Asia/Tokyo' }, '09:00:00'],
  [{ tzMode: 'zone', tzZone: 'Asia/Kathmandu' }, '05:45:00'],
  [{ tzMode: 'offset', tzOffsetMin: -195 }, '20:45:00'],
] as const)('the first frame of %j shows %s without zone data', async (settings, expectedTime) => {
  render(<App services={await startServices(createTravelingPhone(), settings)} />);
  await act(async () => {});

  expect(screen.getByTestId('reference-time')).toHaveTextContent(expectedTime);
  expect(loadedPackages).toEqual([]);
});

test('monitoring the system zone loads only the rules', async () => {
  const { timeZone } = await startServices(createTravelingPhone());

  timeZone.startMonitoring();
  // Isolation leaves the packages unloaded for the other tests.
  await jest.isolateModulesAsync(() => jest.advanceTimersByTimeAsync(0));

  expect(loadedPackages.splice(0)).toEqual(['moment-timezone']);
});
