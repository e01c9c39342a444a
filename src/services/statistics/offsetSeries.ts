import { extent } from 'd3-array';

import type { SyncEvent } from '@/models/SyncEvent';

/** About one bucket for each 2 dp of a phone's chart. */
const BUCKET_COUNT = 120;

export type MeasuredEvent = SyncEvent & { offsetMs: number };

function isMeasuredEvent(event: SyncEvent): event is MeasuredEvent {
  return event.offsetMs !== null;
}

/** Keeps the first and last event, and the lowest and highest offset of each time bucket. */
function downsampleEvents(events: MeasuredEvent[]): MeasuredEvent[] {
  const [startMs = 0, endMs = 0] = extent(events, (event) => event.at);
  const bucketMs = (endMs - startMs + 1) / BUCKET_COUNT;
  const buckets: { lowest: MeasuredEvent; highest: MeasuredEvent }[] = [];
  for (const event of events) {
    const bucketIndex = Math.floor((event.at - startMs) / bucketMs);
    const bucket = (buckets[bucketIndex] ??= { lowest: event, highest: event });
    if (event.offsetMs < bucket.lowest.offsetMs) {
      bucket.lowest = event;
    } else if (event.offsetMs > bucket.highest.offsetMs) {
      bucket.highest = event;
    }
  }
  const endpoints = [startMs, endMs].flatMap((at) => events.find((event) => event.at === at) ?? []);
  const extremes = buckets.flatMap(({ lowest, highest }) => [lowest, highest]);
  return [...new Set([...endpoints, ...extremes])];
}

/** Returns the events to plot from `startEpochMs` on, in time order. */
export function getOffsetSeries(
  events: readonly SyncEvent[],
  startEpochMs: number,
): MeasuredEvent[] {
  const inRange = events.filter((event) => event.at >= startEpochMs).filter(isMeasuredEvent);
  const series = inRange.length > 2 * BUCKET_COUNT ? downsampleEvents(inRange) : inRange;
  return series.sort((first, second) => first.at - second.at || first.id - second.id);
}
