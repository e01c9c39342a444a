import { scaleLinear, scaleUtc } from 'd3-scale';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import type { ChartAxis } from '@/models/ChartAxis';
import type { DisplayZone } from '@/models/DisplayZone';
import { formatAtOffset, getTimePattern } from '@/utils/formatTime';

interface TimeAxisOptions {
  startEpochMs: number;
  endEpochMs: number;
  maxTickCount: number;
  zone: Pick<DisplayZone, 'getOffsetMin'>;
  clock24: boolean;
}

function getTickPattern(stepMs: number, isMidnight: boolean, clock24: boolean): string {
  if (stepMs >= 365 * DAY_MS) {
    return 'yyyy';
  }
  if (stepMs >= 28 * DAY_MS) {
    return 'MMM yyyy';
  }
  // At this step a time of day can appear twice, so the dates tell the ticks apart.
  return isMidnight && stepMs >= DAY_MS / 2 ? 'd MMM' : getTimePattern(clock24);
}

/** Ticks fall on round times in `zone`. A short span is widened to at least a minute a tick. */
export function createTimeAxis({
  startEpochMs,
  endEpochMs,
  maxTickCount,
  zone,
  clock24,
}: TimeAxisOptions): ChartAxis {
  const paddingMs = Math.max(0, maxTickCount * MINUTE_MS - (endEpochMs - startEpochMs)) / 2;
  const domain = [startEpochMs - paddingMs, endEpochMs + paddingMs];
  const getPosition = scaleLinear(domain, [0, 1]).clamp(true);

  function getZoneOffsetMs(epochMs: number): number {
    return zone.getOffsetMin(epochMs) * MINUTE_MS;
  }

  /** The inner offset can be from the wrong side of a DST change; the outer one corrects it. */
  function toEpochMs(localMs: number): number {
    return localMs - getZoneOffsetMs(localMs - getZoneOffsetMs(localMs));
  }

  const localDomain = domain.map((epochMs) => epochMs + getZoneOffsetMs(epochMs));
  const localTicksMs = scaleUtc().domain(localDomain).ticks(maxTickCount).map(Number);
  const [firstMs = 0, secondMs = firstMs] = localTicksMs;
  // d3 treats the count as a hint, and can return more.
  const stride = Math.ceil(localTicksMs.length / maxTickCount);
  const midnightIndex = Math.max(
    0,
    localTicksMs.findIndex((localMs) => localMs % DAY_MS === 0),
  );

  const ticks = localTicksMs
    .filter((_, index) => (index - midnightIndex) % stride === 0)
    .map((localMs) => {
      const pattern = getTickPattern(secondMs - firstMs, localMs % DAY_MS === 0, clock24);
      return {
        position: getPosition(toEpochMs(localMs)),
        label: formatAtOffset(localMs, 0, pattern),
      };
    });
  return { getPosition, ticks };
}
