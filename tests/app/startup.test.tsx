import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createServices } from '@/services/createServices';
import { advanceTime, pressButton, renderApp } from '@tests/support/renderApp';
import { createPhoneAt, startServices } from '@tests/support/startServices';

test('nothing renders before the stored colour scheme is known', async () => {
  const phone = createPhoneAt();
  jest.spyOn(phone.keyValueStorage, 'getItem').mockReturnValue(new Promise(() => {}));

  render(<App services={createServices(phone)} />);
  await advanceTime(1000);

  expect(screen.toJSON()).toBeNull();
});

test('the Clock tab does not wait for the database', async () => {
  const phone = createPhoneAt();
  phone.database.stallOperations('read');

  await renderApp(phone);

  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
});

test('Try again recovers from unreadable settings', async () => {
  const phone = createPhoneAt();
  await startServices(phone, { server: 'time.example' });
  phone.keyValueStorage.shouldFailReads = true;
  render(<App services={createServices(phone)} />);
  await advanceTime(0);
  phone.keyValueStorage.shouldFailReads = false;

  await pressButton('Try again');

  expect(screen.getByText('time.example')).toBeOnTheScreen();
});

test('Try again recovers from a rendering error', async () => {
  const services = await startServices(createPhoneAt());
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const readingSpy = jest.spyOn(services.referenceClock, 'getReading').mockImplementation(() => {
    throw new Error('Simulated rendering failure');
  });
  render(<App services={services} />);
  await advanceTime(0);
  readingSpy.mockRestore();
  consoleSpy.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
});
