import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/platform/KeyValueStorage';
import type { ReadonlyStore } from '@/services/ReadonlyStore';
import { createTaskQueue } from '@/utils/createTaskQueue';

export interface PersistedStore<Values> extends ReadonlyStore<Values> {
  /** Rejects if storage cannot be read, so that defaults never overwrite unread values. */
  loadValues(): Promise<void>;
  /** Publishes `changes` once they are written. A failed write rejects and changes nothing. */
  saveValues(changes: Partial<Values>): Promise<void>;
  /** Publishes `changes` at once. A failed write rejects, and the next write includes them. */
  setValues(changes: Partial<Values>): Promise<void>;
}

interface PersistedStoreOptions<Values> {
  storage: KeyValueStorage;
  key: string;
  fieldSchemas: { [Field in keyof Values]: z.ZodType<Values[Field]> };
  defaults: Values;
}

const FORMAT_VERSION = 1;

const recordSchema = z.object({ values: z.record(z.string(), z.unknown()) });

function parseStoredValues(json: string | null): Record<string, unknown> {
  try {
    return json === null ? {} : recordSchema.parse(JSON.parse(json)).values;
  } catch {
    // No field can be recovered from a record that is not the expected JSON.
    return {};
  }
}

/** One JSON record, `{ version, values }`. A damaged field falls back to its default alone. */
export function createPersistedStore<Values extends object>({
  storage,
  key,
  fieldSchemas,
  defaults,
}: PersistedStoreOptions<Values>): PersistedStore<Values> {
  const { setState, ...store } = createStore<Values>(() => defaults);
  const enqueueWrite = createTaskQueue();

  function writeValues(values: Values): Promise<void> {
    return storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, values }));
  }

  async function loadValues(): Promise<void> {
    const storedValues = parseStoredValues(await storage.getItem(key));
    const values = { ...defaults };
    for (const field in fieldSchemas) {
      const result = fieldSchemas[field].safeParse(storedValues[field]);
      if (result.success) {
        values[field] = result.data;
      }
    }
    setState(values);
  }

  function saveValues(changes: Partial<Values>): Promise<void> {
    return enqueueWrite(async () => {
      await writeValues({ ...store.getState(), ...changes });
      setState(changes);
    });
  }

  function setValues(changes: Partial<Values>): Promise<void> {
    setState(changes);
    return enqueueWrite(() => writeValues(store.getState()));
  }

  return { ...store, loadValues, saveValues, setValues };
}
