import type { NotificationContent, NotificationKind, Notifier } from '@/platform/Notifier';
import type { PermissionStatus } from '@/platform/PermissionStatus';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import { ListenerSet } from './ListenerSet';

export class FakeNotifier implements Notifier {
  readonly visibleNotifications = new Map<NotificationKind, NotificationContent>();
  /** Reports each permission prompt. */
  readonly promptListeners = new ListenerSet();
  permission: PermissionStatus = 'undetermined';
  /** What the simulated user answers to the permission prompt. */
  promptResponse: PermissionStatus = 'granted';

  private readonly tapListeners = new ListenerSet<NotificationKind>();
  private unreportedTap: NotificationKind | null = null;

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined' || this.permission === 'denied') {
      this.permission = this.promptResponse;
      this.promptListeners.notifyListeners();
    }
    return this.permission;
  }

  async showNotification(kind: NotificationKind, content: NotificationContent): Promise<void> {
    if (this.permission === 'granted') {
      this.visibleNotifications.set(kind, content);
    }
  }

  async dismissNotification(kind: NotificationKind): Promise<void> {
    this.visibleNotifications.delete(kind);
  }

  subscribeToTaps(listener: (kind: NotificationKind) => void): Unsubscribe {
    if (this.unreportedTap !== null) {
      listener(this.unreportedTap);
      this.unreportedTap = null;
    }
    return this.tapListeners.addListener(listener);
  }

  tapNotification(kind: NotificationKind): void {
    void this.dismissNotification(kind);
    this.unreportedTap = this.tapListeners.size === 0 ? kind : null;
    this.tapListeners.notifyListeners(kind);
  }
}
