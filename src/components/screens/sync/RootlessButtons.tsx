import type { ReactElement } from 'react';

import { SetManuallyButton } from '@/components/clock/SetManuallyButton';
import { SyncNowButton } from '@/components/clock/SyncNowButton';
import { ButtonRow } from '@/components/forms/ButtonRow';

export function RootlessButtons(): ReactElement {
  return (
    <ButtonRow>
      <SyncNowButton isOutlined />
      <SetManuallyButton />
    </ButtonRow>
  );
}
