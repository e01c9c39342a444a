import type { KeyValueStorage } from '@/platform/KeyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  shouldFailReads = false;
  shouldFailWrites = false;

  async getItem(key: string): Promise<string | null> {
    if (this.shouldFailReads) {
      throw new Error(`Simulated read failure for key "${key}"`);
    }
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.shouldFailWrites) {
      throw new Error(`Simulated write failure for key "${key}"`);
    }
    this.items.set(key, value);
  }
}
