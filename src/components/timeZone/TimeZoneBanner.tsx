import type { ReactElement } from 'react';

import { useTimeZoneState } from '@/hooks/useTimeZoneState';

import { LOCATION_NOTICES } from './locationNotices';
import { usePhoneZoneNotice } from './usePhoneZoneNotice';
import { ZoneNotice } from './ZoneNotice';

/** Shows the unacknowledged time zone alert, if there is one, with its main action. */
export function TimeZoneBanner(): ReactElement | null {
  const alert = useTimeZoneState('alert');
  const locationIssue = useTimeZoneState('locationIssue');
  const phoneZoneNotice = usePhoneZoneNotice();
  const notices = {
    location: locationIssue && LOCATION_NOTICES[locationIssue.type],
    phoneZone: phoneZoneNotice,
  };
  const notice = alert && notices[alert];

  return (
    notice && (
      <ZoneNotice {...notice} actionLabels={[...notice.actionLabels.slice(0, 1), 'Dismiss']} />
    )
  );
}
