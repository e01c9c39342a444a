import type { CancelTimeout, Timer } from '@/platform/Timer';

export class FakeTimer implements Timer {
  private readonly pendingHandles = new Set<ReturnType<typeof setTimeout>>();

  get pendingCount(): number {
    return this.pendingHandles.size;
  }

  startTimeout(delayMs: number, callback: () => void): CancelTimeout {
    const handle = setTimeout(() => {
      this.pendingHandles.delete(handle);
      callback();
    }, Math.ceil(delayMs));
    this.pendingHandles.add(handle);
    return () => {
      clearTimeout(handle);
      this.pendingHandles.delete(handle);
    };
  }
}
