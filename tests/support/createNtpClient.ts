import type { Protocol } from '@/models/Settings';
import { createNtpTimeSource } from '@/services/ntp/createNtpTimeSource';
import type { QueryProgress } from '@/services/ntp/TimeSource';

import { advanceUntilSettled, createPhoneAt } from './startServices';

/** Creates the real client on a simulated phone. Pass the same `phone` again to restart the app. */
export function createNtpClient(phone = createPhoneAt()) {
  const timeSource = createNtpTimeSource(phone);
  const startedAtMs = Date.now();
  const progressReports: QueryProgress[] = [];
  const network = phone.udpTransport;

  function runQuery(protocol: Protocol, { host = 'time.example', timeoutMs = 5000 } = {}) {
    const recordProgress = (progress: QueryProgress) => progressReports.push(progress);
    return advanceUntilSettled(timeSource.query(host, protocol, timeoutMs, recordProgress));
  }

  return {
    phone,
    network,
    timeSource,
    progressReports,
    runQuery,
    getElapsedMs: () => Date.now() - startedAtMs,
    getDestinations: () => network.sentDatagrams.map(({ address }) => address),
    getSendTimesMs: () => network.sentDatagrams.map(({ trueTimeMs }) => trueTimeMs - startedAtMs),
  };
}
