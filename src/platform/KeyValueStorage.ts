export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Atomic: after a failure or process death, `key` holds either the old or the new value. */
  setItem(key: string, value: string): Promise<void>;
}
