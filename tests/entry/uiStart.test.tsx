import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import { createNativePhone } from '@tests/support/native/createNativePhone';
import { defineNativeModules } from '@tests/support/native/defineNativeModules';
import { startServices } from '@tests/support/startServices';

let testingLibrary: typeof import('@testing-library/react-native/pure');

/** Evaluates index.ts and renders the component that it registers. */
function launchActivity(phone: FakePlatform) {
  const native = defineNativeModules(phone);
  const { act, fireEvent, render } = testingLibrary;
  const { AppRegistry } = jest.requireActual<typeof import('react-native')>('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../index');

  const [componentName, getComponent] = registerComponent.mock.lastCall!;
  const RootComponent = getComponent();
  const screen = render(<RootComponent />);

  const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
  async function pressSyncNow() {
    await advanceTime(0);
    fireEvent.press(screen.getByRole('button', { name: 'Sync now' }));
    await advanceTime(1000);
  }
  return { advanceTime, componentName, native, pressSyncNow, screen };
}

beforeEach(() => {
  // Each test evaluates index.ts again, and must render with the same copy of React.
  jest.resetModules();
  testingLibrary = jest.requireActual('@testing-library/react-native/pure');
  // react-native-udp logs each bind and close in a development build.
  jest.spyOn(console, 'log').mockImplementation();
});

afterEach(() => testingLibrary.cleanup());

describe('index.ts with an activity', () => {
  it('registers the component that MainActivity shows', async () => {
    const { advanceTime, componentName } = launchActivity(createNativePhone());

    await advanceTime(0);

    expect(componentName).toBe('main');
  });

  it('opens a fresh install on first launch', async () => {
    const { advanceTime, screen } = launchActivity(createNativePhone());

    await advanceTime(0);

    expect(screen.getByText('Rootless mode')).toBeTruthy();
  });

  it('holds the splash screen until the stored state is loaded', async () => {
    const { advanceTime, native } = launchActivity(createNativePhone());
    expect(native.splashScreen.preventAutoHideAsync).toHaveBeenCalled();
    expect(native.splashScreen.hide).not.toHaveBeenCalled();

    await advanceTime(0);

    expect(native.splashScreen.hide).toHaveBeenCalled();
  });

  it('measures the offset through the Android adapters', async () => {
    const phone = createNativePhone();
    await startServices(phone);
    phone.clock.stepWallClock(42_000);
    const { pressSyncNow, screen } = launchActivity(phone);

    await pressSyncNow();

    expect(screen.getByText('−42.000 s')).toBeTruthy();
  });

  it('sets the clock through the root shell module', async () => {
    const phone = createNativePhone();
    phone.suLauncher.access = 'granted';
    await startServices(phone, { mode: 'root' });
    phone.clock.stepWallClock(-3000);

    await launchActivity(phone).pressSyncNow();

    expect(Math.abs(phone.clock.getTrueOffsetMs())).toBeLessThan(5);
  });

  it('shows the result of a job that runs while the app is open', async () => {
    const phone = createNativePhone();
    await startServices(phone);
    phone.clock.stepWallClock(42_000);
    const { advanceTime, screen } = launchActivity(phone);
    await advanceTime(0);

    void phone.backgroundScheduler.runTaskNow('interval');
    await advanceTime(1000);

    expect(screen.getByText('−42.000 s')).toBeTruthy();
  });
});
