import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { SystemSettingsPage } from '@/platform/SystemSettings';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { DateAndTimeFields } from './DateAndTimeFields';
import { ControlField } from '../controls/ControlField';
import type { SelectControl, SwitchControl } from '../controls/PhoneControl';
import { SELECT_CONTROLS } from '../controls/selectControls';
import { SWITCH_CONTROLS } from '../controls/switchControls';

const PAGES: Record<
  SystemSettingsPage,
  { title: string; controls: (SwitchControl | SelectControl)[] }
> = {
  dateAndTime: { title: 'Date and time', controls: [SWITCH_CONTROLS.autoTime] },
  batteryOptimization: { title: 'Battery', controls: [SWITCH_CONTROLS.batteryOptimization] },
  appDetails: {
    title: 'App info',
    controls: [SELECT_CONTROLS.locationPermission, SELECT_CONTROLS.notificationPermission],
  },
  notifications: { title: 'Notifications', controls: [SELECT_CONTROLS.notificationPermission] },
  location: { title: 'Location', controls: [SELECT_CONTROLS.locationSources] },
};

interface SystemSettingsScreenProps {
  phone: FakePlatform;
  page: SystemSettingsPage;
}

export function SystemSettingsScreen({ phone, page }: SystemSettingsScreenProps): ReactElement {
  const { title, controls } = PAGES[page];

  return (
    <section className="system-settings" aria-label="System settings">
      <header>
        <button aria-label="Back to Sixpip" onClick={() => phone.systemSettings.closePage()}>
          <MaterialCommunityIcons name="arrow-left" size={24} color="currentColor" />
        </button>
        Simulated Android settings
      </header>
      <h1>{title}</h1>
      {controls.map((control) => (
        <ControlField key={control.label} phone={phone} control={control} />
      ))}
      {page === 'dateAndTime' && <DateAndTimeFields phone={phone} />}
    </section>
  );
}
