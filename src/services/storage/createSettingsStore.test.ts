import { createFakePlatform } from '@dev/fakes/createFakePlatform';

import { createSettingsStore } from './createSettingsStore';

let phone;

beforeEach(() => {
  phone = createFakePlatform();
});

async function loadSettings() {
  const settings = createSettingsStore(phone);
  await settings.loadValues();
  return settings;
}

test('a fresh install takes its clock format from the phone', async () => {
  phone.systemSettings.uses24HourFormat = false;

  expect((await loadSettings()).getState().clock24).toBe(false);
});

test('a damaged setting falls back to its default and keeps the others', async () => {
  phone.keyValueStorage.items.set(
    'settings',
    '{"version":1,"values":{"intervalMin":"often","scheme":"dark"}}',
  );

  expect((await loadSettings()).getState()).toMatchObject({ intervalMin: 60, scheme: 'dark' });
});

test('a record that is not JSON gives the defaults', async () => {
  phone.keyValueStorage.items.set('settings', '{"version":1,"val');

  expect((await loadSettings()).getState().server).toBe('pool.ntp.org');
});

test('a read failure rejects instead of giving the defaults', async () => {
  phone.keyValueStorage.shouldFailReads = true;

  await expect(loadSettings()).rejects.toThrow('Simulated read failure');
});

test('simultaneous saves both survive a restart', async () => {
  const settings = await loadSettings();

  await Promise.all([
    settings.saveValues({ scheme: 'dark' }),
    settings.saveValues({ timeoutMs: 2000 }),
  ]);

  expect((await loadSettings()).getState()).toMatchObject({ scheme: 'dark', timeoutMs: 2000 });
});

test('a failed save changes nothing', async () => {
  const settings = await loadSettings();
  phone.keyValueStorage.shouldFailWrites = true;

  await expect(settings.saveValues({ scheme: 'dark' })).rejects.toThrow('Simulated write failure');

  expect(settings.getState().scheme).toBe('default');
});
