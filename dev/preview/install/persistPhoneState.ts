import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import type { FakeClockState } from '@dev/fakes/FakeDeviceClock';

import type { PhoneControl } from '../controls/PhoneControl';
import { SELECT_CONTROLS } from '../controls/selectControls';
import { SWITCH_CONTROLS } from '../controls/switchControls';

const STORAGE_KEY = 'simulatedPhone';

const CLOCK_CONTROL: PhoneControl<FakeClockState> = {
  label: 'Clock',
  getValue: ({ clock }) => clock.getState(),
  setValue: ({ clock }, state) => clock.restoreState(state),
};

const PERSISTED_CONTROLS: PhoneControl<unknown>[] = [
  CLOCK_CONTROL,
  ...Object.values(SELECT_CONTROLS),
  ...Object.values(SWITCH_CONTROLS),
];

/** Makes a reload restart only the app: the phone keeps its clocks, root and system settings. */
export function persistPhoneState(phone: FakePlatform): void {
  const storedValues = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  for (const control of PERSISTED_CONTROLS.filter(({ label }) => label in storedValues)) {
    control.setValue(phone, storedValues[control.label]);
  }

  function saveState(): void {
    const entries = PERSISTED_CONTROLS.map((control) => [control.label, control.getValue(phone)]);
    localStorage.setItem(STORAGE_KEY, JSON.stringify(Object.fromEntries(entries)));
  }

  saveState();
  window.addEventListener('pagehide', saveState);
}
