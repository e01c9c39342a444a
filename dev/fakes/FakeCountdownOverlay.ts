import { SECOND_MS } from '@/constants/time';
import type { CountdownOverlay, CountdownTarget } from '@/platform/CountdownOverlay';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import type { FakeAppLifecycle } from './FakeAppLifecycle';
import type { FakeDeviceClock } from './FakeDeviceClock';
import { ListenerSet } from './ListenerSet';

export interface CountdownFrame extends CountdownTarget {
  remainingSeconds: number;
  /** The notification is shown for every frame; the overlay only while this is true. */
  isOverlayVisible: boolean;
}

export class FakeCountdownOverlay implements CountdownOverlay {
  isOverlayPermitted = true;

  private readonly dismissalListeners = new ListenerSet();
  private readonly clock: FakeDeviceClock;
  private readonly appLifecycle: FakeAppLifecycle;
  private targets: CountdownTarget[] = [];
  private isOverlayDismissed = false;

  constructor(clock: FakeDeviceClock, appLifecycle: FakeAppLifecycle) {
    this.clock = clock;
    this.appLifecycle = appLifecycle;
  }

  hasOverlayPermission(): boolean {
    return this.isOverlayPermitted;
  }

  /** The simulated user leaves the app, grants the permission and returns at once. */
  async openOverlayPermissionPage(): Promise<void> {
    this.appLifecycle.setForeground(false);
    this.isOverlayPermitted = true;
    this.appLifecycle.setForeground(true);
  }

  async startCountdown(targets: CountdownTarget[]): Promise<void> {
    this.targets = targets;
  }

  stopCountdown(): void {
    this.targets = [];
    this.isOverlayDismissed = false;
  }

  subscribeToDismissals(listener: () => void): Unsubscribe {
    return this.dismissalListeners.addListener(listener);
  }

  /** Returns what the service shows now, or null if it is not running. */
  getFrame(): CountdownFrame | null {
    const monotonicMs = this.clock.getMonotonicMs();
    const target = this.targets.find(({ expiryMonotonicMs }) => monotonicMs < expiryMonotonicMs);
    if (target === undefined) {
      return null;
    }
    return {
      ...target,
      remainingSeconds: Math.max(0, Math.ceil((target.dueMonotonicMs - monotonicMs) / SECOND_MS)),
      isOverlayVisible: this.isOverlayPermitted && !this.isOverlayDismissed,
    };
  }

  tapOverlay(): void {
    this.isOverlayDismissed = true;
  }

  dismissNotification(): void {
    this.stopCountdown();
    this.dismissalListeners.notifyListeners();
  }
}
