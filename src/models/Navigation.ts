export type TabName = 'Clock' | 'Sync' | 'Stats' | 'Settings';

export type TabParamList = Record<TabName, undefined>;

export type RootStackParamList = {
  FirstLaunch: undefined;
  Tabs: { screen: TabName } | undefined;
  ManualAssist: undefined;
  FullScreenClock: undefined;
  TimeZone: undefined;
  ZonePicker: undefined;
};
