import { createStore } from 'zustand/vanilla';

import type { SyncEvent } from '@/models/SyncEvent';
import type { Platform } from '@/platform/Platform';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { ReadonlyStore } from '@/services/ReadonlyStore';
import type { ReferenceClock } from '@/services/referenceTime/ReferenceClock';
import type { Repositories } from '@/services/storage/Repositories';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { formatAtOffset } from '@/utils/formatTime';
import { waitForDelay } from '@/utils/waitForDelay';

import { CSV_HEADER, formatCsvRows } from './historyCsv';

export const PAGE_SIZE = 50;
/** The number of events that are read or formatted before other work gets the JS thread. */
const CHUNK_SIZE = 1000;

export interface HistoryState {
  status: 'loading' | 'complete' | 'failed';
  /** The newest stored events, newest first. It holds all of them when `status` is `complete`. */
  events: readonly SyncEvent[];
}

export interface SyncHistory extends ReadonlyStore<HistoryState> {
  /** Loads the history and follows new events. Nothing is read before this call or after its end. */
  observeEvents(): Unsubscribe;
  /** Continues after a failed read. */
  retryLoad(): void;
  deleteEvent(id: number): Promise<void>;
  restoreEvent(event: SyncEvent): Promise<void>;
  deleteAllEvents(): Promise<void>;
  /** Opens the share sheet with every event, oldest first. */
  exportCsv(): Promise<void>;
}

interface SyncHistoryDependencies {
  platform: Pick<Platform, 'timer' | 'fileSharer'>;
  repositories: Pick<Repositories, 'syncEvents'>;
  referenceClock: Pick<ReferenceClock, 'getReading'>;
}

export function createSyncHistory({
  platform: { timer, fileSharer },
  repositories: { syncEvents },
  referenceClock,
}: SyncHistoryDependencies): SyncHistory {
  const { setState, ...store } = createStore<HistoryState>(() => ({
    status: 'loading',
    events: [],
  }));
  // Each task changes the table and `events` together, so a deletion can run between two chunks.
  const enqueueTask = createTaskQueue();
  let observerCount = 0;

  function yieldThread(): Promise<void> {
    return waitForDelay(timer, 0);
  }

  async function readNewestPage(): Promise<void> {
    const page = await syncEvents.getEventPage(PAGE_SIZE);
    const { events } = store.getState();
    const addedEvents = page.filter((event) => event.id > (events[0]?.id ?? 0));
    if (page.length < PAGE_SIZE) {
      setState({ status: 'complete', events: page });
    } else if (addedEvents.length === PAGE_SIZE) {
      // Further events can lie between this page and the loaded ones.
      setState({ status: 'loading', events: page });
    } else if (addedEvents.length > 0) {
      setState({ events: addedEvents.concat(events) });
    }
  }

  async function readOlderChunk(): Promise<void> {
    const { events } = store.getState();
    const chunk = await syncEvents.getEventPage(CHUNK_SIZE, events.at(-1)?.id);
    setState({
      status: chunk.length < CHUNK_SIZE ? 'complete' : 'loading',
      events: events.concat(chunk),
    });
  }

  function isComplete(): boolean {
    return store.getState().status === 'complete';
  }

  async function readEvents(shouldContinue: () => boolean): Promise<void> {
    await enqueueTask(readNewestPage);
    while (!isComplete()) {
      await yieldThread();
      if (!shouldContinue()) {
        return;
      }
      await enqueueTask(readOlderChunk);
    }
  }

  function loadEvents(): void {
    readEvents(() => observerCount > 0).catch(() => setState({ status: 'failed' }));
  }

  function retryLoad(): void {
    setState({ status: 'loading' });
    loadEvents();
  }

  function observeEvents(): Unsubscribe {
    const unsubscribe = syncEvents.subscribeToAddedEvents(() => loadEvents());
    observerCount += 1;
    loadEvents();
    return () => {
      observerCount -= 1;
      unsubscribe();
    };
  }

  async function deleteEvent(id: number): Promise<void> {
    await syncEvents.deleteEvent(id);
    setState(({ events }) => ({ events: events.filter((event) => event.id !== id) }));
  }

  async function restoreEvent(event: SyncEvent): Promise<void> {
    await syncEvents.restoreEvent(event);
    const { events } = store.getState();
    const newerEvents = events.filter(({ id }) => id > event.id);
    const olderEvents = events.slice(newerEvents.length);
    // An event beyond the loaded ones arrives with a later chunk.
    if (olderEvents.length > 0 || isComplete()) {
      setState({ events: newerEvents.concat(event, olderEvents) });
    }
  }

  async function deleteAllEvents(): Promise<void> {
    await syncEvents.deleteAllEvents();
    setState({ status: 'complete', events: [] });
  }

  async function exportCsv(): Promise<void> {
    await readEvents(() => true);
    const events = [...store.getState().events].reverse();
    const parts = [CSV_HEADER];
    for (let startIndex = 0; startIndex < events.length; startIndex += CHUNK_SIZE) {
      await yieldThread();
      parts.push(formatCsvRows(events.slice(startIndex, startIndex + CHUNK_SIZE)));
    }
    const utcDate = formatAtOffset(referenceClock.getReading().referenceEpochMs, 0, 'yyyy-MM-dd');
    await fileSharer.shareFile({
      name: `sixpip-history-${utcDate}.csv`,
      mimeType: 'text/csv',
      content: parts.join(''),
    });
  }

  return {
    ...store,
    observeEvents,
    retryLoad,
    deleteEvent: (id) => enqueueTask(() => deleteEvent(id)),
    restoreEvent: (event) => enqueueTask(() => restoreEvent(event)),
    deleteAllEvents: () => enqueueTask(deleteAllEvents),
    exportCsv,
  };
}
