import type { Datagram } from '@/platform/UdpTransport';
import { raceTimeout } from '@/utils/raceTimeout';

import { createSocketGroup } from './createSocketGroup';
import { evaluateReply } from './evaluateReply';
import { encodeRequest, type NtpPacket, TIMESTAMP_BYTE_COUNT } from './NtpPacket';
import { getSamples, matchDatagram, type NtpRequest } from './NtpRequest';
import { planNextAction } from './planNextAction';
import type { QueryContext } from './QueryContext';
import {
  type BadReplyCause,
  createBadReplyError,
  createSocketError,
  createTimeoutError,
} from './queryErrors';
import type { Sample } from './Sample';

interface SamplingOptions {
  ips: readonly string[];
  plannedRequestCount: number;
  /** Receives all the samples so far, after each new one. */
  onSample(samples: Sample[]): void;
}

/**
 * Performs the exchanges that `planNextAction` schedules. Resolves to the requests, of which at
 * least one has a sample, or throws a `TimeSourceError`.
 */
export async function collectSamples(
  { platform, registry, wallClock, server: { port }, timeoutMs, deadlineMs }: QueryContext,
  { ips, plannedRequestCount, onSample }: SamplingOptions,
): Promise<NtpRequest[]> {
  const { clock, randomSource, timer, udpTransport } = platform;
  const sockets = createSocketGroup(udpTransport, handleDatagram);
  const requests: NtpRequest[] = [];
  let failureCause: BadReplyCause | null = null;
  let interruptWait: (() => void) | null = null;

  function sendRequest(ip: string): void {
    const nonce = randomSource.getRandomBytes(TIMESTAMP_BYTE_COUNT);
    const bytes = encodeRequest(nonce);
    const { stepCount } = wallClock.readState();
    // Any work between these two statements would count as network delay.
    const sentAtMs = clock.getMonotonicMs();
    const sendPromise = sockets.sendDatagram(bytes, ip, port);

    const outcome = { status: 'pending' } as const;
    const request: NtpRequest = { ip, port, nonce, sentAtMs, stepCount, outcome };
    requests.push(request);
    registry.recordRequest(ip, port);
    sendPromise.catch(() => {
      request.outcome = { status: 'lost' };
      interruptWait?.();
    });
  }

  function handleDatagram(datagram: Datagram): void {
    const handledAtMs = clock.getMonotonicMs();
    const match = matchDatagram(datagram, requests);
    if (match.status === 'unknownSource') {
      return;
    }
    if (match.status !== 'matched') {
      failureCause ??= match.status;
      return;
    }

    const { stepCount, wallClockAtBootMs } = wallClock.readState();
    if (stepCount === match.request.stepCount) {
      // t4 is the middle of the wall clock tick in which the reply arrived, but not in the future.
      const arrivedAtMs =
        datagram.receivedAtWallClockMs + clock.wallClockResolutionMs / 2 - wallClockAtBootMs;
      recordReply(match.request, match.packet, Math.min(arrivedAtMs, handledAtMs));
    } else {
      match.request.outcome = { status: 'lost' };
      failureCause = 'clockStepped';
    }
    interruptWait?.();
  }

  function recordReply(request: NtpRequest, packet: NtpPacket, receivedAtMs: number): void {
    const { ip, sentAtMs } = request;
    const clockResolutionMs = clock.wallClockResolutionMs;
    const outcome = evaluateReply({ ip, packet, sentAtMs, receivedAtMs, clockResolutionMs });
    request.outcome = outcome;
    if (outcome.status === 'accepted') {
      onSample(getSamples(requests));
      return;
    }
    failureCause = outcome.reason;
    if (outcome.reason === 'rateLimited' || outcome.reason === 'accessDenied') {
      registry.recordKiss(ip, port, outcome.reason);
    }
  }

  async function runSchedule(reachableIps: readonly string[]): Promise<void> {
    const startMs = clock.getMonotonicMs();

    while (true) {
      const nowMs = clock.getMonotonicMs();
      const destinations = reachableIps.map((ip) => ({
        ip,
        nextSendTimeMs: registry.getNextSendTimeMs(ip, port),
      }));
      // During or just after another query, the first request waits for the address spacing. That
      // wait is not the server's delay, so it does not count towards the timeout.
      const firstSendTimeMs =
        requests[0]?.sentAtMs ??
        Math.max(nowMs, Math.min(...destinations.map(({ nextSendTimeMs }) => nextSendTimeMs)));
      const action = planNextAction({
        nowMs,
        deadlineMs: deadlineMs + (firstSendTimeMs - startMs),
        plannedRequestCount,
        destinations,
        requests,
      });
      if (action.type === 'finish') {
        return;
      }
      if (action.type === 'send') {
        sendRequest(action.ip);
      } else {
        const interruption = new Promise<void>((resolve) => (interruptWait = resolve));
        await raceTimeout(timer, action.untilMs - nowMs, interruption);
      }
    }
  }

  try {
    const remainingMs = deadlineMs - clock.getMonotonicMs();
    const reachableIps = await raceTimeout(timer, remainingMs, sockets.openSockets(ips));
    if (reachableIps === null) {
      throw createTimeoutError(timeoutMs);
    }
    if (reachableIps.length === 0) {
      throw createSocketError();
    }
    await runSchedule(reachableIps);
  } finally {
    sockets.closeSockets();
  }

  if (getSamples(requests).length === 0) {
    throw failureCause === null ? createTimeoutError(timeoutMs) : createBadReplyError(failureCause);
  }
  return requests;
}
