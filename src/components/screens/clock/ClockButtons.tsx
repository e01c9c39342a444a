import type { ReactElement } from 'react';

import { SetManuallyButton } from '@/components/clock/SetManuallyButton';
import { SyncNowButton } from '@/components/clock/SyncNowButton';
import { ButtonRow } from '@/components/forms/ButtonRow';
import { ON_TIME_LIMIT_MS } from '@/constants/status';
import { MINUTE_MS } from '@/constants/time';
import { useClockReading } from '@/hooks/useClockReading';
import { useSetting } from '@/hooks/useSetting';

/** Without root, Sync now only measures, so a wrong clock also gets the way to set it. */
export function ClockButtons(): ReactElement {
  const mode = useSetting('mode');
  const reading = useClockReading(MINUTE_MS);
  const isClockWrong =
    reading.status === 'synced' && Math.abs(reading.offsetMs) >= ON_TIME_LIMIT_MS;

  return (
    <ButtonRow>
      {mode === 'rootless' && isClockWrong && <SetManuallyButton isOutlined />}
      <SyncNowButton />
    </ButtonRow>
  );
}
