import type { PermissionStatus } from './PermissionStatus';
import type { Unsubscribe } from './Unsubscribe';

/** `syncResult` uses a low-importance channel; the other kinds share the alert channel. */
export type NotificationKind = 'offsetAlert' | 'rootDenied' | 'syncResult';

export interface NotificationContent {
  title: string;
  body: string;
}

export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces the visible notification of the same `kind`. Shows nothing without permission. */
  showNotification(kind: NotificationKind, content: NotificationContent): Promise<void>;
  dismissNotification(kind: NotificationKind): Promise<void>;
  /** A tap that preceded the subscription, such as the one that started the app, is reported once. */
  subscribeToTaps(listener: (kind: NotificationKind) => void): Unsubscribe;
}
