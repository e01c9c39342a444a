import type { NetworkMonitor } from '@/platform/NetworkMonitor';

import { ListenerSet } from './ListenerSet';

export class FakeNetworkMonitor implements NetworkMonitor {
  readonly changeListeners = new ListenerSet();
  isConnected = true;

  async hasNetwork(): Promise<boolean> {
    return this.isConnected;
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.changeListeners.notifyListeners();
  }
}
