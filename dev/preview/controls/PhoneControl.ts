import type { FakePlatform } from '@dev/fakes/createFakePlatform';

/** One property of the simulated phone that a person can change. */
export interface PhoneControl<Value> {
  label: string;
  getValue(phone: FakePlatform): Value;
  setValue(phone: FakePlatform, value: Value): void;
}

export type SwitchControl = PhoneControl<boolean>;

export interface SelectControl<Value extends string = string> extends PhoneControl<Value> {
  optionLabels: Record<Value, string>;
}
