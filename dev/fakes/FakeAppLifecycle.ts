import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new ListenerSet<boolean>();
  private isInForeground = true;

  isForeground(): boolean {
    return this.isInForeground;
  }

  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.isInForeground) {
      this.isInForeground = isForeground;
      this.listeners.notifyListeners(isForeground);
    }
  }
}
