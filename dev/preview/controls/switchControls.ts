import type { SwitchControl } from './PhoneControl';

export const SWITCH_CONTROLS = {
  network: {
    label: 'Network',
    getValue: ({ networkMonitor }) => networkMonitor.isConnected,
    setValue: ({ networkMonitor }, isOn) => networkMonitor.setConnected(isOn),
  },
  autoTime: {
    label: 'Set time automatically',
    getValue: ({ systemSettings }) => systemSettings.autoTime,
    setValue: ({ systemSettings }, isOn) => (systemSettings.autoTime = isOn),
  },
  autoTimeZone: {
    label: 'Set time zone automatically',
    getValue: ({ systemSettings }) => systemSettings.autoTimeZone,
    setValue: ({ systemSettings }, isOn) => (systemSettings.autoTimeZone = isOn),
  },
  resetsSeconds: {
    label: 'Time picker resets seconds',
    getValue: ({ systemSettings }) => systemSettings.resetsSeconds,
    setValue: ({ systemSettings }, isOn) => (systemSettings.resetsSeconds = isOn),
  },
  batteryOptimization: {
    label: 'Battery optimisation',
    getValue: ({ systemSettings }) => systemSettings.batteryOptimization,
    setValue: ({ systemSettings }, isOn) => (systemSettings.batteryOptimization = isOn),
  },
  overlayPermission: {
    label: 'Display over other apps',
    getValue: ({ countdownOverlay }) => countdownOverlay.isOverlayPermitted,
    setValue: ({ countdownOverlay }, isOn) => (countdownOverlay.isOverlayPermitted = isOn),
  },
  playServices: {
    label: 'Google Play services',
    getValue: ({ locationProvider }) => locationProvider.hasPlayServices,
    setValue: ({ locationProvider }, isOn) => (locationProvider.hasPlayServices = isOn),
  },
} satisfies Record<string, SwitchControl>;
