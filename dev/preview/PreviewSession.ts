import type { Platform } from '@/platform/Platform';
import { createServices, type Services } from '@/services/createServices';
import type { FakePlatform } from '@dev/fakes/createFakePlatform';
import { ListenerSet } from '@dev/fakes/ListenerSet';

import type { TrueTime } from './TrueTime';

declare global {
  interface Window {
    /** For Playwright and the browser console. */
    preview: PreviewSession;
  }
}

/** A simulated phone and the app process that runs on it. */
export class PreviewSession {
  readonly phone: FakePlatform;
  readonly trueTime: TrueTime;
  readonly restartListeners = new ListenerSet();
  processId = 1;
  services: Services;

  private readonly platform: Platform;

  /** The app uses `overrides` in place of the same capabilities of `phone`. */
  constructor(phone: FakePlatform, trueTime: TrueTime, overrides: Partial<Platform> = {}) {
    this.phone = phone;
    this.trueTime = trueTime;
    this.platform = { ...phone, ...overrides };
    this.services = createServices(this.platform);
    phone.backgroundScheduler.setTask((trigger) => this.services.runBackgroundTask(trigger));
  }

  /** Simulates a cold start: only what the app stored survives. */
  restartApp(): void {
    this.processId += 1;
    this.services = createServices(this.platform);
    this.restartListeners.notifyListeners();
  }

  /** The wall clock continues unless `wallClockMs` is given. */
  rebootPhone(wallClockMs?: number): void {
    this.phone.countdownOverlay.dismissNotification();
    this.phone.pipPlayer.stopLoop();
    this.phone.notifier.visibleNotifications.clear();
    this.phone.clock.simulateReboot(wallClockMs);
    this.restartApp();
    this.phone.systemSettings.closePage();
    this.phone.backgroundScheduler.simulateBoot();
  }
}
