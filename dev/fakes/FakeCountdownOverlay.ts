import { SECOND_MS } from '@/constants/time';
import type { CountdownOverlay, CountdownTarget } from '@/platform/CountdownOverlay';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import type { FakeDeviceClock } from './FakeDeviceClock';
import { ListenerSet } from './ListenerSet';

export interface CountdownFrame extends CountdownTarget {
  remainingSeconds: number;
  /** The notification is shown for every frame; the overlay only while this is true. */
  isOverlayVisible: boolean;
}

export class FakeCountdownOverlay implements CountdownOverlay {
  /** Reports each call that changes the frame, not the passage of time. */
  readonly changeListeners = new ListenerSet();
  isOverlayPermitted = true;

  private readonly dismissalListeners = new ListenerSet();
  private readonly clock: FakeDeviceClock;
  private targets: CountdownTarget[] = [];
  private isOverlayDismissed = false;

  constructor(clock: FakeDeviceClock) {
    this.clock = clock;
  }

  hasOverlayPermission(): boolean {
    return this.isOverlayPermitted;
  }

  /** The simulated user grants the permission at once. */
  async openOverlayPermissionPage(): Promise<void> {
    this.isOverlayPermitted = true;
    this.changeListeners.notifyListeners();
  }

  async startCountdown(targets: CountdownTarget[]): Promise<void> {
    this.targets = targets;
    this.changeListeners.notifyListeners();
  }

  stopCountdown(): void {
    this.targets = [];
    this.isOverlayDismissed = false;
    this.changeListeners.notifyListeners();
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
    this.changeListeners.notifyListeners();
  }

  dismissNotification(): void {
    this.stopCountdown();
    this.dismissalListeners.notifyListeners();
  }
}
