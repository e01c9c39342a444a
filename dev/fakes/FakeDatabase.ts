import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import logger from '@nozbe/watermelondb/utils/common/logger';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';

import type { DatabaseAdapterFactory } from '@/platform/DatabaseAdapterFactory';
import type { KeyValueStorage } from '@/platform/KeyValueStorage';

import { FakeKeyValueStorage } from './FakeKeyValueStorage';

type AdapterOptions = Parameters<DatabaseAdapterFactory>[0];
type AccessType = 'read' | 'write';

const AUTOSAVE_INTERVAL_MS = 50;

/** Replaces LokiJS's IndexedDB persistence, which logs an error each time it creates a database. */
function createLokiPersistence(storage: KeyValueStorage): object {
  return {
    loadDatabase: (name: string, onLoad: (json: string | null) => void) =>
      storage.getItem(name).then((json) => onLoad(json === '' ? null : json)),
    saveDatabase: (name: string, json: string, onSave: () => void) =>
      storage.setItem(name, json).then(onSave),
    deleteDatabase: (name: string, onDelete: () => void) =>
      storage.setItem(name, '').then(onDelete),
  };
}

/** WatermelonDB's LokiJS adapter. Every connection shares it, so the data survives a restart. */
export class FakeDatabase {
  shouldFailReads = false;
  shouldFailWrites = false;
  /** Set before the first connection, so that the data also survives a page reload. */
  persistentStorage: KeyValueStorage | null = null;
  readCount = 0;

  private readonly stalledOperations = new Map<AccessType, (() => void)[]>();
  private adapter: DatabaseAdapter | null = null;

  createAdapter(options: AdapterOptions): DatabaseAdapter {
    this.adapter ??= this.openAdapter(options);
    return this.adapter;
  }

  /** Leaves every operation of `accessType` pending until `resumeOperations`. */
  stallOperations(accessType: AccessType): void {
    this.stalledOperations.set(accessType, this.stalledOperations.get(accessType) ?? []);
  }

  resumeOperations(): void {
    const operations = [...this.stalledOperations.values()].flat();
    this.stalledOperations.clear();
    operations.forEach((runOperation) => runOperation());
  }

  private openAdapter(options: AdapterOptions): DatabaseAdapter {
    logger.silence();
    const loki = new LokiJSAdapter({
      ...options,
      dbName: 'preview.database',
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      _testLokiAdapter: createLokiPersistence(this.persistentStorage ?? new FakeKeyValueStorage()),
      extraLokiOptions: {
        autosave: this.persistentStorage !== null,
        autosaveInterval: AUTOSAVE_INTERVAL_MS,
      },
    });
    const interceptedMethods: Partial<DatabaseAdapter> = {
      unsafeQueryRaw: (query, callback) =>
        this.runOperation('read', callback, () => loki.unsafeQueryRaw(query, callback)),
      queryIds: (query, callback) =>
        this.runOperation('read', callback, () => loki.queryIds(query, callback)),
      getLocal: (key, callback) =>
        this.runOperation('read', callback, () => loki.getLocal(key, callback)),
      batch: (operations, callback) =>
        this.runOperation('write', callback, () => loki.batch(operations, callback)),
      setLocal: (key, value, callback) =>
        this.runOperation('write', callback, () => loki.setLocal(key, value, callback)),
    };
    return Object.assign(Object.create(loki), interceptedMethods);
  }

  private runOperation(
    accessType: AccessType,
    callback: ResultCallback<never>,
    operation: () => void,
  ): void {
    const stalledOperations = this.stalledOperations.get(accessType);
    if (stalledOperations !== undefined) {
      stalledOperations.push(() => this.runOperation(accessType, callback, operation));
    } else if (accessType === 'read' ? this.shouldFailReads : this.shouldFailWrites) {
      callback({ error: new Error(`Simulated database ${accessType} failure`) });
    } else {
      this.readCount += accessType === 'read' ? 1 : 0;
      operation();
    }
  }
}
