import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { MINUTE_MS } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';
import { useAssistTarget } from '@/hooks/useAssistTarget';
import { useSetting } from '@/hooks/useSetting';
import { isAmbiguousLocalTime } from '@/services/manualAssist/assistTarget';
import { getManualPrecisionMs } from '@/services/manualAssist/getAssistVerdict';
import type { CountingState } from '@/services/manualAssist/ManualAssistState';
import { describeOffset } from '@/utils/formatDuration';

import { LastSyncBanner } from './LastSyncBanner';

/** What the user must know before following the steps. */
export function CountdownBanners({ state }: { state: CountingState }): ReactElement {
  const { manualAssist, platform } = useServices();
  const resetsSeconds = useSetting('resetsSeconds');
  const { target, reading, formatInSystemZone } = useAssistTarget(MINUTE_MS);
  const offsetMs = reading.referenceEpochMs - reading.deviceEpochMs;

  return (
    <>
      {state.refreshFailure && (
        <LastSyncBanner failure={state.refreshFailure} onRetry={manualAssist.startAttempt} />
      )}
      {!resetsSeconds && Math.abs(offsetMs) <= getManualPrecisionMs(resetsSeconds) && (
        <NoticeBanner
          tone="success"
          title="Already as close as it can get"
          body={`Your phone is ${describeOffset(offsetMs)}, and moves only by whole minutes.`}
        />
      )}
      {isAmbiguousLocalTime(target.epochMs, platform.systemSettings) && (
        <NoticeBanner
          tone="warning"
          title={`${formatInSystemZone(target.epochMs).timeText} happens twice today`}
          body="The clocks go back, so your phone may pick the wrong one. If it does, try again in two hours."
        />
      )}
    </>
  );
}
