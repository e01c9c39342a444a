import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { Settings } from '@/models/Settings';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { startServices } from './startServices';

/** Starts the whole app on `phone`. Pass `firstLaunchCompleted: false` for a fresh install. */
export async function renderApp(phone: FakePlatform, settings: Partial<Settings> = {}) {
  const services = await startServices(phone, settings);
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

export async function openTab(name: 'Clock' | 'Sync' | 'Stats' | 'Settings') {
  const tab = screen.getByRole('tab', { name });
  // Paper's tab bar ignores touches until its first layout, which the test renderer never sends.
  fireEvent(tab, 'layout', { nativeEvent: { layout: { width: 390, height: 80 } } });
  fireEvent.press(tab);
  await advanceTime(0);
}
