import { MINUTE_MS } from '@/constants/time';
import type { SystemSettings, SystemSettingsPage } from '@/platform/SystemSettings';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import type { FakeAppLifecycle } from './FakeAppLifecycle';
import type { FakeDeviceClock } from './FakeDeviceClock';
import { ListenerSet } from './ListenerSet';

interface LocalDateTime {
  date: string;
  time: string;
  seconds: string;
}

/** The simulated phone's rules are the host's ICU data, independent of the bundled database. */
function getIcuOffsetMin(zoneId: string, epochMs: number): number | null {
  try {
    const formatter = new Intl.DateTimeFormat('en', {
      timeZone: zoneId,
      timeZoneName: 'longOffset',
    });
    const [, sign, hours = 0, minutes = 0] =
      /GMT([+-])(\d\d):(\d\d)/.exec(formatter.format(epochMs)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  } catch {
    return null;
  }
}

export class FakeSystemSettings implements SystemSettings {
  /** Simulates outdated rules: a fixed offset for a zone ID, or null for an ID that is missing. */
  readonly zoneOffsetOverrides = new Map<string, number | null>();
  zoneDataVersion = '2025c';
  uses24HourFormat = true;
  autoTime = false;
  autoTimeZone = false;
  batteryOptimization = false;
  hibernation = false;
  /** Whether the time picker sets the seconds to zero, as stock Android does. */
  resetsSeconds = true;
  /** The page in front of the app, if any. */
  visiblePage: SystemSettingsPage | null = null;

  private readonly timeChangeListeners = new ListenerSet();
  private readonly clock: FakeDeviceClock;
  private readonly appLifecycle: FakeAppLifecycle;
  private timeZoneId = 'UTC';

  constructor(clock: FakeDeviceClock, appLifecycle: FakeAppLifecycle) {
    this.clock = clock;
    this.appLifecycle = appLifecycle;
    clock.stepListeners.addListener(() => this.timeChangeListeners.notifyListeners());
  }

  getTimeZoneId(): string {
    return this.timeZoneId;
  }

  getSystemOffsetMin(epochMs: number): number {
    return this.getZoneOffsetMin(this.timeZoneId, epochMs) ?? 0;
  }

  getZoneOffsetMin(zoneId: string, epochMs: number): number | null {
    const override = this.zoneOffsetOverrides.get(zoneId);
    return override === undefined ? getIcuOffsetMin(zoneId, epochMs) : override;
  }

  getZoneDataVersion(): string {
    return this.zoneDataVersion;
  }

  is24HourFormat(): boolean {
    return this.uses24HourFormat;
  }

  isAutoTimeEnabled(): boolean {
    return this.autoTime;
  }

  isAutoTimeZoneEnabled(): boolean {
    return this.autoTimeZone;
  }

  isBatteryOptimizationEnabled(): boolean {
    return this.batteryOptimization;
  }

  isHibernationEnabled(): boolean {
    return this.hibernation;
  }

  async openPage(page: SystemSettingsPage): Promise<void> {
    this.visiblePage = page;
    this.appLifecycle.setForeground(false);
  }

  subscribeToTimeChanges(listener: () => void): Unsubscribe {
    return this.timeChangeListeners.addListener(listener);
  }

  /** Simulates the user's return to the app. */
  closePage(): void {
    this.visiblePage = null;
    this.appLifecycle.setForeground(true);
  }

  setTimeZoneId(zoneId: string): void {
    this.timeZoneId = zoneId;
    this.timeChangeListeners.notifyListeners();
  }

  /** The wall clock in the system zone, as `yyyy-MM-dd`, `HH:mm` and `ss.SSS`. */
  getLocalDateTime(): LocalDateTime {
    const wallClockMs = this.clock.getWallClockMs();
    const localMs = wallClockMs + this.getSystemOffsetMin(wallClockMs) * MINUTE_MS;
    const iso = new Date(localMs).toISOString();
    return { date: iso.slice(0, 10), time: iso.slice(11, 16), seconds: iso.slice(17, 23) };
  }

  /** Simulates OK in the date picker, which keeps the time of day. */
  confirmDate(date: string): void {
    this.setLocalDateTime({ ...this.getLocalDateTime(), date });
  }

  /** Simulates OK in the time picker, which keeps the date. */
  confirmTime(time: string): void {
    const { date, seconds } = this.getLocalDateTime();
    this.setLocalDateTime({ date, time, seconds: this.resetsSeconds ? '00.000' : seconds });
  }

  private setLocalDateTime({ date, time, seconds }: LocalDateTime): void {
    const localMs = Date.parse(`${date}T${time}:${seconds}Z`);
    // The offset depends on the instant, so the first estimate selects the offset for the second.
    const estimatedEpochMs = localMs - this.getSystemOffsetMin(localMs) * MINUTE_MS;
    this.clock.setWallClock(localMs - this.getSystemOffsetMin(estimatedEpochMs) * MINUTE_MS);
  }
}
