import { SECOND_MS } from '@/constants/time';
import { formatExactDuration } from '@/utils/formatDuration';
import { ceilToMultiple } from '@/utils/roundToMultiple';

import type { RejectionReason } from './evaluateReply';
import { TimeSourceError } from './TimeSourceError';

export type BadReplyCause = RejectionReason | 'clockStepped' | 'noMajority' | 'unconfirmedOffset';

const RETRY_ADVICE = 'Try again, or choose another server.';
const RETRY_LATER_ADVICE = 'Try again later, or choose another server.';

const BAD_REPLY_TEXTS: Record<BadReplyCause, { message: string; advice: string }> = {
  malformed: {
    message: 'Server did not reply with the time',
    advice: 'Check the address and port, or choose another server.',
  },
  originMismatch: { message: 'Server’s reply did not match the request', advice: RETRY_ADVICE },
  rateLimited: {
    message: 'Server asked for fewer requests',
    advice: RETRY_LATER_ADVICE,
  },
  accessDenied: {
    message: 'Server refused access',
    advice: 'Choose another server. This one will not be asked again until the phone restarts.',
  },
  unsynchronized: {
    message: 'Server’s own clock is not synchronised',
    advice: RETRY_LATER_ADVICE,
  },
  invalidTimestamps: { message: 'Server sent an invalid time', advice: RETRY_ADVICE },
  clockStepped: { message: 'The phone’s clock changed during the sync', advice: 'Try again.' },
  noMajority: { message: 'Servers disagree about the time', advice: RETRY_ADVICE },
  unconfirmedOffset: {
    message: 'Only one server answered, so its time is unconfirmed',
    advice: RETRY_ADVICE,
  },
};

export function createBadReplyError(cause: BadReplyCause): TimeSourceError {
  const { message, advice } = BAD_REPLY_TEXTS[cause];
  return new TimeSourceError('badReply', message, advice);
}

/** For a server that sent a kiss from every address. `remainingMs` is Infinity after a denial. */
export function createBackoffError(remainingMs: number): TimeSourceError {
  if (remainingMs === Infinity) {
    return createBadReplyError('accessDenied');
  }
  const waitText = formatExactDuration(ceilToMultiple(remainingMs, SECOND_MS));
  return new TimeSourceError(
    'badReply',
    BAD_REPLY_TEXTS.rateLimited.message,
    `Try again in ${waitText}, or choose another server.`,
  );
}

export function createTimeoutError(timeoutMs: number): TimeSourceError {
  return new TimeSourceError(
    'timeout',
    `Server did not answer in ${formatExactDuration(timeoutMs)}`,
    'Check your connection, or choose another server.',
  );
}

export function createOfflineError(): TimeSourceError {
  return new TimeSourceError(
    'noNetwork',
    'No network connection',
    'Turn on Wi-Fi or mobile data, then try again.',
  );
}

export function createUnresolvedHostError(host: string): TimeSourceError {
  return new TimeSourceError(
    'noNetwork',
    `Could not find ${host}`,
    'Check the name and your connection. If the date is far out, use the server’s IP address.',
  );
}

export function createSocketError(): TimeSourceError {
  return new TimeSourceError(
    'noNetwork',
    'Could not use the network',
    'Check that Sixpip is allowed network access, then try again.',
  );
}
