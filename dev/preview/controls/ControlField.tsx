import type { ReactElement } from 'react';

import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import type { PhoneControl, SelectControl, SwitchControl } from './PhoneControl';
import { usePolling } from '../usePolling';

interface ControlFieldProps {
  phone: FakePlatform;
  control: SwitchControl | SelectControl;
  isDisabled?: boolean;
}

export function ControlField({ phone, control, isDisabled }: ControlFieldProps): ReactElement {
  const rerender = usePolling();

  function applyValue<Value>(target: PhoneControl<Value>, value: Value): void {
    // As on a phone, the change happens outside the app, which reads it on its return.
    const wasForeground = phone.appLifecycle.isForeground();
    phone.appLifecycle.setForeground(false);
    target.setValue(phone, value);
    phone.appLifecycle.setForeground(wasForeground);
    rerender();
  }

  if (!('optionLabels' in control)) {
    return (
      <label className="field">
        {control.label}
        <input
          type="checkbox"
          role="switch"
          checked={control.getValue(phone)}
          disabled={isDisabled}
          onChange={(event) => applyValue(control, event.target.checked)}
        />
      </label>
    );
  }

  const value = control.getValue(phone);
  // A scenario or a root command can set a value that is not among the options.
  const optionLabels = { ...control.optionLabels, [value]: control.optionLabels[value] ?? value };
  return (
    <label className="field">
      {control.label}
      <select
        value={value}
        disabled={isDisabled}
        onChange={(event) => applyValue(control, event.target.value)}
      >
        {Object.entries(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
