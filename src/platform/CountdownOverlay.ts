import type { Unsubscribe } from './Unsubscribe';

export interface CountdownTarget {
  /** The time to enter: "Enter 14:33". */
  title: string;
  dateText: string;
  /** When to confirm it: "Press OK on the long pip". */
  instruction: string;
  /** The count reaches 0 at this monotonic time. */
  dueMonotonicMs: number;
  /** The next target replaces this one at this monotonic time. */
  expiryMonotonicMs: number;
}

/** A countdown that runs without JavaScript while another app is in front. */
export interface CountdownOverlay {
  /** Without this permission, the countdown shows only its notification. */
  hasOverlayPermission(): boolean;
  /** Resolves when the page is launched, not when the user returns. Rejects if it cannot open. */
  openOverlayPermissionPage(): Promise<void>;
  /**
   * Shows the first unexpired entry of `targets`, raises a heads-up notification for each, and stops
   * after the last. Replaces a running countdown; a new one can start only in the foreground.
   */
  startCountdown(targets: CountdownTarget[]): Promise<void>;
  stopCountdown(): void;
  /** Reports that the user dismissed the notification, which stops the countdown. */
  subscribeToDismissals(listener: () => void): Unsubscribe;
}
