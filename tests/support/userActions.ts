import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { advanceTime, pressButton } from './renderApp';

/** Longer than a successful query and a root set, including the spacing after an earlier query. */
const SYNC_DURATION_MS = 3000;

export async function pressSyncNow() {
  await pressButton('Sync now');
  await advanceTime(SYNC_DURATION_MS);
}

export async function pressControl(role: 'radio' | 'switch' | 'menuitem', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime(0);
}

export async function selectMenuItem(name: string) {
  await pressButton('More options');
  await pressControl('menuitem', name);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}
