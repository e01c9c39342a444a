import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/lists/SwitchRow';
import { useSetting } from '@/hooks/useSetting';

export function ResetsSecondsRow(): ReactElement {
  const resetsSeconds = useSetting('resetsSeconds');

  return (
    <SwitchRow
      settingKey="resetsSeconds"
      icon="restore"
      title="Device resets seconds"
      description={resetsSeconds ? 'Plays six pips · ±1 s' : 'No pips · up to 30 s'}
    />
  );
}
