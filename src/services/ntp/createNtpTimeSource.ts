import { SECOND_MS } from '@/constants/time';
import { parseServerAddress } from '@/models/ServerAddress';
import type { Protocol } from '@/models/Settings';
import type { TimeMeasurement } from '@/models/TimeMeasurement';

import { collectSamples } from './collectSamples';
import { createMeasurement } from './createMeasurement';
import { createServerRegistry } from './createServerRegistry';
import { createWallClockTracker } from './createWallClockTracker';
import { getIpFamily } from './ipAddress';
import { getSamples } from './NtpRequest';
import { MAX_REQUESTS_PER_ADDRESS } from './planNextAction';
import { PROTOCOL_RULES } from './protocolRules';
import type { NtpPlatform, QueryContext } from './QueryContext';
import { createBadReplyError, createOfflineError, createUnresolvedHostError } from './queryErrors';
import { resolveAddresses } from './resolveAddresses';
import type { Sample } from './Sample';
import { selectSamples } from './selectSamples';
import type { QueryProgress, TimeSource } from './TimeSource';

/** A lone responder may report at most this offset if enough others could have confirmed it. */
const MAX_UNCONFIRMED_OFFSET_MS = SECOND_MS;
const MIN_ADDRESS_COUNT_FOR_CONFIRMATION = 3;

export function createNtpTimeSource(platform: NtpPlatform): TimeSource {
  const registry = createServerRegistry(platform);

  async function prepareQuery(host: string, timeoutMs: number): Promise<QueryContext> {
    const deadlineMs = platform.clock.getMonotonicMs() + timeoutMs;
    const parseResult = parseServerAddress(host);
    if (!parseResult.isValid) {
      throw createUnresolvedHostError(host);
    }
    if (!(await platform.networkMonitor.hasNetwork())) {
      throw createOfflineError();
    }
    await registry.loadState();
    const wallClock = createWallClockTracker(platform.clock);
    return { platform, registry, wallClock, server: parseResult.address, timeoutMs, deadlineMs };
  }

  async function query(
    host: string,
    protocol: Protocol,
    timeoutMs: number,
    onProgress?: (progress: QueryProgress) => void,
  ): Promise<TimeMeasurement> {
    const context = await prepareQuery(host, timeoutMs);
    const { ips, blockedIps } = await resolveAddresses(context);
    const plannedRequestCount = Math.min(
      PROTOCOL_RULES[protocol].requestCount,
      ips.length * MAX_REQUESTS_PER_ADDRESS,
    );

    function reportProgress(samples: Sample[]): void {
      const { wallClockAtBootMs } = context.wallClock.readState();
      const selectedSamples = selectSamples(samples).samples;
      const { offsetMs, rttMs } = createMeasurement(selectedSamples, protocol, wallClockAtBootMs);
      const plannedSampleCount = Math.max(plannedRequestCount, samples.length);
      onProgress?.({ sampleCount: samples.length, plannedSampleCount, offsetMs, rttMs });
    }

    const requests = await collectSamples(context, {
      ips,
      plannedRequestCount,
      onSample: reportProgress,
    });
    // Kisses must not reduce a pool to one trusted address. sntp trusts one address in any case.
    const queriedIps = [
      ...requests.map(({ ip }) => ip),
      ...(protocol === 'sntp' ? [] : blockedIps),
    ];
    const { wallClockAtBootMs } = context.wallClock.readState();
    const samples = getSamples(requests);
    const measurement = createConfirmedMeasurement(
      samples,
      queriedIps,
      protocol,
      wallClockAtBootMs,
    );
    if (measurement.ip !== context.server.host) {
      registry.recordGoodIp(context.server, measurement.ip);
    }
    return measurement;
  }

  return { query };
}

/** Throws a `badReply` error unless enough of `queriedIps` support the result. */
function createConfirmedMeasurement(
  samples: readonly Sample[],
  queriedIps: readonly string[],
  protocol: Protocol,
  wallClockAtBootMs: number,
): TimeMeasurement {
  const selection = selectSamples(samples);
  if (!selection.isMajority) {
    throw createBadReplyError('noMajority');
  }
  const measurement = createMeasurement(selection.samples, protocol, wallClockAtBootMs);

  // Silence in the other IP family is no evidence: that family may have no connectivity.
  const familyIps = queriedIps.filter((ip) => getIpFamily(ip) === getIpFamily(measurement.ip));
  const isUnconfirmed =
    selection.responderCount === 1 &&
    new Set(familyIps).size >= MIN_ADDRESS_COUNT_FOR_CONFIRMATION &&
    Math.abs(measurement.offsetMs) > MAX_UNCONFIRMED_OFFSET_MS;
  if (isUnconfirmed) {
    throw createBadReplyError('unconfirmedOffset');
  }
  return measurement;
}
