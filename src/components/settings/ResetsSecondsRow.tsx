import type { ReactElement } from 'react';

import { describeManualPrecision } from '@/components/clock/readingLabels';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useSetting } from '@/hooks/useSetting';

export function ResetsSecondsRow(): ReactElement {
  const resetsSeconds = useSetting('resetsSeconds');

  return (
    <SwitchRow
      settingKey="resetsSeconds"
      icon="restore"
      title="Device resets seconds"
      description={`${resetsSeconds ? 'Plays six pips' : 'No pips'} · ${describeManualPrecision(resetsSeconds)}`}
    />
  );
}
