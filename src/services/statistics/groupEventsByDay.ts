import { DAY_MS, MINUTE_MS } from '@/constants/time';
import type { DisplayZone } from '@/models/DisplayZone';
import type { SyncEvent } from '@/models/SyncEvent';
import { formatAtOffset, FULL_DATE_PATTERN } from '@/utils/formatTime';

const RELATIVE_DAY_TITLES = ['Today', 'Yesterday'];

export type HistoryItem =
  { type: 'day'; key: string; title: string } | { type: 'event'; key: string; event: SyncEvent };

/** Puts a heading before each run of events from one day. A day repeats if the clock stepped back. */
export function groupEventsByDay(
  events: readonly SyncEvent[],
  zone: Pick<DisplayZone, 'getOffsetMin'>,
  nowEpochMs: number,
): HistoryItem[] {
  function getDayNumber(epochMs: number): number {
    return Math.floor((epochMs + zone.getOffsetMin(epochMs) * MINUTE_MS) / DAY_MS);
  }

  const todayNumber = getDayNumber(nowEpochMs);
  const items: HistoryItem[] = [];
  let previousDayNumber: number | undefined;
  for (const event of events) {
    const dayNumber = getDayNumber(event.at);
    if (dayNumber !== previousDayNumber) {
      const title =
        RELATIVE_DAY_TITLES[todayNumber - dayNumber] ??
        formatAtOffset(dayNumber * DAY_MS, 0, FULL_DATE_PATTERN);
      items.push({ type: 'day', key: `day-${event.id}`, title });
      previousDayNumber = dayNumber;
    }
    items.push({ type: 'event', key: `event-${event.id}`, event });
  }
  return items;
}
