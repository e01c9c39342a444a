import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { POOL_ADVISED_INTERVAL_MIN } from '@/constants/servers';
import { isNtpPoolServer } from '@/models/ServerAddress';
import type { Settings } from '@/models/Settings';

export function PoolAdviceBanner({
  server,
  intervalMin,
}: Pick<Settings, 'server' | 'intervalMin'>): ReactElement | null {
  if (!isNtpPoolServer(server) || intervalMin >= POOL_ADVISED_INTERVAL_MIN) {
    return null;
  }
  return (
    <NoticeBanner
      tone="primary"
      title="Volunteers run the NTP Pool"
      body={`They ask for at least ${POOL_ADVISED_INTERVAL_MIN} minutes between checks. Choose a longer interval or another server.`}
    />
  );
}
