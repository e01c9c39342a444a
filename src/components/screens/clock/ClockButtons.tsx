import type { ReactElement } from 'react';

import { SetManuallyButton } from '@/components/clock/SetManuallyButton';
import { SyncNowButton } from '@/components/clock/SyncNowButton';
import { ButtonRow } from '@/components/forms/ButtonRow';
import { MINUTE_MS } from '@/constants/time';
import { useClockReading } from '@/hooks/useClockReading';
import { useHasRoot } from '@/hooks/useHasRoot';
import { isOnTime } from '@/models/ClockReading';

/** Without root, Sync now only measures, so Set manually is added while the clock is wrong. */
export function ClockButtons(): ReactElement {
  const hasRoot = useHasRoot();
  const reading = useClockReading(MINUTE_MS);
  const isClockWrong = reading.status === 'synced' && !isOnTime(reading);

  return (
    <ButtonRow>
      {!hasRoot && isClockWrong && <SetManuallyButton isOutlined />}
      <SyncNowButton />
    </ButtonRow>
  );
}
