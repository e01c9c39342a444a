import type { ReactElement } from 'react';

import { ClockSection } from './ClockSection';
import { ControlField } from './ControlField';
import { ControlSection } from './ControlSection';
import { OutputSections } from './OutputSections';
import { SELECT_CONTROLS } from './selectControls';
import { SWITCH_CONTROLS } from './switchControls';
import type { PreviewSession } from '../PreviewSession';

const FIELD_SECTIONS = {
  Device: [SELECT_CONTROLS.root, SWITCH_CONTROLS.network, SWITCH_CONTROLS.batteryOptimization],
  'Date and time': [
    SWITCH_CONTROLS.autoTime,
    SWITCH_CONTROLS.autoTimeZone,
    SELECT_CONTROLS.timeZone,
    SWITCH_CONTROLS.resetsSeconds,
  ],
  Permissions: [
    SELECT_CONTROLS.notificationPermission,
    SELECT_CONTROLS.locationPermission,
    SWITCH_CONTROLS.overlayPermission,
  ],
  Location: [
    SELECT_CONTROLS.position,
    SELECT_CONTROLS.locationSources,
    SWITCH_CONTROLS.playServices,
  ],
};

export function SimulationControls({ session }: { session: PreviewSession }): ReactElement {
  const { phone } = session;

  return (
    <div className="control-columns">
      <ClockSection clock={phone.clock} />
      <ControlSection title="System events">
        <div className="button-row">
          <button onClick={() => void phone.backgroundScheduler.runTaskNow()}>
            Run background check
          </button>
          <button onClick={() => session.rebootPhone()}>Reboot</button>
          <button onClick={() => session.rebootPhone(0)}>Reboot to 1970</button>
        </div>
      </ControlSection>
      <OutputSections phone={phone} />
      {Object.entries(FIELD_SECTIONS).map(([title, controls]) => (
        <ControlSection key={title} title={title}>
          {controls.map((control) => (
            <ControlField key={control.label} phone={phone} control={control} />
          ))}
        </ControlSection>
      ))}
    </div>
  );
}
