import { findMinimum } from './findExtremum';
import { getSamples, type NtpRequest } from './NtpRequest';
import { findNarrowest, getWidthMs } from './OffsetInterval';

export const MAX_REQUESTS_PER_ADDRESS = 8;

/** How long an unanswered request delays the next one. */
const REPLY_WAIT_MS = 500;

interface Destination {
  ip: string;
  nextSendTimeMs: number;
}

/** Times are monotonic. */
export interface SamplingState {
  nowMs: number;
  /** Applies only until the first valid reply. */
  deadlineMs: number;
  /** Exceeded only until the first valid reply. */
  plannedRequestCount: number;
  destinations: readonly Destination[];
  requests: readonly NtpRequest[];
}

export type SamplingAction =
  { type: 'send'; ip: string } | { type: 'wait'; untilMs: number } | { type: 'finish' };

/** The sampling schedule of every protocol. The caller plans again after each action or reply. */
export function planNextAction(state: SamplingState): SamplingAction {
  const { nowMs, requests } = state;
  const hasSample = getSamples(requests).length > 0;
  const deadlineMs = hasSample ? Infinity : state.deadlineMs;
  if (nowMs >= deadlineMs) {
    return { type: 'finish' };
  }

  const hasSentAll = hasSample && requests.length >= state.plannedRequestCount;
  const destination = hasSentAll ? null : selectDestination(state);
  if (destination === null) {
    const untilMs = getLastReplyDeadlineMs(state);
    return nowMs < untilMs ? { type: 'wait', untilMs } : { type: 'finish' };
  }

  const previous = requests[requests.length - 1];
  const sendTimeMs = Math.max(
    destination.nextSendTimeMs,
    previous?.outcome.status === 'pending' ? previous.sentAtMs + REPLY_WAIT_MS : nowMs,
  );
  return nowMs < sendTimeMs
    ? { type: 'wait', untilMs: Math.min(sendTimeMs, deadlineMs) }
    : { type: 'send', ip: destination.ip };
}

/** Takes the addresses in turn, except those whose reply was rejected. */
function selectDestination({ nowMs, destinations, requests }: SamplingState): Destination | null {
  const candidates = destinations.flatMap((destination) => {
    const ownRequests = requests.filter((request) => request.ip === destination.ip);
    const isUsable =
      ownRequests.length < MAX_REQUESTS_PER_ADDRESS &&
      ownRequests.every((request) => request.outcome.status !== 'rejected');
    return isUsable ? [{ ...destination, requestCount: ownRequests.length }] : [];
  });
  if (candidates.length === 0) {
    return null;
  }
  const minRequestCount = Math.min(...candidates.map((candidate) => candidate.requestCount));
  return findMinimum(
    candidates.filter((candidate) => candidate.requestCount === minRequestCount),
    (candidate) => Math.max(nowMs, candidate.nextSendTimeMs),
  );
}

/** Returns the time at which the unanswered requests count as lost. */
function getLastReplyDeadlineMs({ nowMs, deadlineMs, requests }: SamplingState): number {
  const lastPending = requests.filter((request) => request.outcome.status === 'pending').pop();
  if (lastPending === undefined) {
    return nowMs;
  }
  const samples = getSamples(requests);
  if (samples.length === 0) {
    return deadlineMs;
  }
  // On a slow link, a fixed wait would end the query before a second address could confirm the first.
  const minRttMs = getWidthMs(findNarrowest(samples));
  return lastPending.sentAtMs + Math.max(REPLY_WAIT_MS, 2 * minRttMs);
}
