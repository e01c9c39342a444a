import type { ReactElement } from 'react';

import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { PickerField } from './PickerField';
import { ControlField } from '../controls/ControlField';
import { SELECT_CONTROLS } from '../controls/selectControls';
import { SWITCH_CONTROLS } from '../controls/switchControls';
import { usePolling } from '../usePolling';

export function DateAndTimeFields({ phone }: { phone: FakePlatform }): ReactElement {
  usePolling();
  const { systemSettings } = phone;
  const { date, time } = systemSettings.getLocalDateTime();

  return (
    <>
      <PickerField
        label="Date"
        type="date"
        value={date}
        isDisabled={systemSettings.autoTime}
        onConfirm={(value) => systemSettings.confirmDate(value)}
      />
      <PickerField
        label="Time"
        type="time"
        value={time}
        isDisabled={systemSettings.autoTime}
        onConfirm={(value) => systemSettings.confirmTime(value)}
      />
      <ControlField phone={phone} control={SWITCH_CONTROLS.resetsSeconds} />
      <ControlField phone={phone} control={SWITCH_CONTROLS.autoTimeZone} />
      <ControlField
        phone={phone}
        control={SELECT_CONTROLS.timeZone}
        isDisabled={systemSettings.autoTimeZone}
      />
    </>
  );
}
