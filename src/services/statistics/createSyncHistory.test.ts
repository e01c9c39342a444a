import * as fc from 'fast-check';

import { createSampleEvent, createSampleHistory, storeHistory } from '@dev/sampleHistory';
import { advanceUntilSettled, createPhoneAt, startServices } from '@tests/support/startServices';

async function startHistory(eventCount: number) {
  const phone = createPhoneAt();
  await storeHistory(phone, createSampleHistory({ eventCount, endEpochMs: Date.now() }));
  const { history, repositories } = await startServices(phone);
  return {
    phone,
    history,
    syncEvents: repositories.syncEvents,
    addEvent: () => repositories.syncEvents.addEvent(createSampleEvent()),
    getIds: () => history.getState().events.map((event) => event.id),
    getProgress: () => [history.getState().status, history.getState().events.length],
  };
}

function finishLoading() {
  return jest.advanceTimersByTimeAsync(100);
}

async function loadHistory(eventCount: number) {
  const context = await startHistory(eventCount);
  const stopObserving = context.history.observeEvents();
  await finishLoading();
  return { ...context, stopObserving };
}

describe('loading', () => {
  test('publishes the first page, then the rest in chunks', async () => {
    const { history, getProgress } = await startHistory(2100);
    const progress: unknown[] = [];
    history.subscribe(() => progress.push(getProgress()));
    history.observeEvents();
    await finishLoading();

    expect(progress).toEqual([
      ['loading', 50],
      ['loading', 1050],
      ['loading', 2050],
      ['complete', 2100],
    ]);
  });

  test('stops between chunks when the observer leaves', async () => {
    const { history, getProgress } = await startHistory(2100);
    const stopObserving = history.observeEvents();
    history.subscribe(({ events }) => events.length === 1050 && stopObserving());
    await finishLoading();

    expect(getProgress()).toEqual(['loading', 1050]);
  });

  test('catches up with one query when an observer returns', async () => {
    const { phone, history, addEvent, stopObserving, getProgress } = await loadHistory(2100);
    stopObserving();
    await addEvent();
    phone.database.readCount = 0;
    history.observeEvents();
    await finishLoading();

    expect(getProgress()).toEqual(['complete', 2101]);
    expect(phone.database.readCount).toBe(1);
  });

  async function loadHistoryWithFailedChunk() {
    const { phone, history, getProgress } = await startHistory(200);
    const unsubscribe = history.subscribe(() => (phone.database.shouldFailReads = true));
    history.observeEvents();
    await finishLoading();
    unsubscribe();
    phone.database.shouldFailReads = false;
    return { history, getProgress };
  }

  test('keeps the loaded events after a failed chunk', async () => {
    const { getProgress } = await loadHistoryWithFailedChunk();

    expect(getProgress()).toEqual(['failed', 50]);
  });

  test('continues after a failed chunk on retry', async () => {
    const { history, getProgress } = await loadHistoryWithFailedChunk();

    history.retryLoad();
    await finishLoading();

    expect(getProgress()).toEqual(['complete', 200]);
  });
});

describe('changes', () => {
  test('a restored event returns to its position', async () => {
    const { history, getIds } = await loadHistory(3);
    const event = history.getState().events[1];
    await history.deleteEvent(event.id);
    await history.restoreEvent(event);

    expect(getIds()).toEqual([3, 2, 1]);
  });

  test('a failed deletion keeps the event', async () => {
    const { phone, history, getIds } = await loadHistory(2);
    phone.database.shouldFailWrites = true;

    await expect(history.deleteEvent(2)).rejects.toThrow('write failure');
    expect(getIds()).toEqual([2, 1]);
  });

  test('the loaded events equal the table after any overlap of changes and loading', async () => {
    const stepNames = fc.constantFrom(
      'add',
      'addPage',
      'delete',
      'undo',
      'clear',
      'hide',
      'show',
      'wait',
    );
    await fc.assert(
      fc.asyncProperty(fc.array(stepNames, { minLength: 8, maxLength: 20 }), async (names) => {
        const { history, syncEvents, addEvent, getIds } = await startHistory(120);
        const observers = [history.observeEvents()];
        const deletedEvents = new Map();
        const steps = {
          add: () => void addEvent(),
          addPage: () => Promise.all(Array.from({ length: 55 }, addEvent)),
          delete: () =>
            history
              .getState()
              .events.slice(0, 1)
              .forEach((event) => {
                deletedEvents.set(event.id, event);
                void history.deleteEvent(event.id);
              }),
          undo: () => {
            deletedEvents.forEach((event) => void history.restoreEvent(event));
            deletedEvents.clear();
          },
          clear: () => void history.deleteAllEvents(),
          hide: () => observers.pop()?.(),
          show: () => observers.push(history.observeEvents()),
          wait: () => jest.advanceTimersByTimeAsync(0),
        };
        for (const name of [...names, 'show'] as const) {
          await steps[name]();
        }
        await finishLoading();

        expect(getIds()).toEqual((await syncEvents.getEventPage(5000)).map((event) => event.id));
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('export', () => {
  test('names the file after the date', async () => {
    const { phone, history } = await loadHistory(1);
    await advanceUntilSettled(history.exportCsv());

    expect(phone.fileSharer.sharedFiles).toMatchObject([
      { name: 'sixpip-history-2027-01-01.csv', mimeType: 'text/csv' },
    ]);
  });

  test('includes the events that are not loaded yet, oldest first', async () => {
    const { phone, history } = await startHistory(2100);
    await advanceUntilSettled(history.exportCsv());
    const [, ...rows] = phone.fileSharer.sharedFiles[0].content.trimEnd().split('\r\n');

    expect(rows.map((row) => parseInt(row))).toEqual(
      Array.from({ length: 2100 }, (_, index) => index + 1),
    );
  });

  test('shares no partial file when a read fails', async () => {
    const { phone, history } = await startHistory(200);
    history.subscribe(() => (phone.database.shouldFailReads = true));

    await expect(advanceUntilSettled(history.exportCsv())).rejects.toThrow('read failure');
    expect(phone.fileSharer.sharedFiles).toEqual([]);
  });
});
