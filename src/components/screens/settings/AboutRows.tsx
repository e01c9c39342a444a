import type { ReactElement } from 'react';

import { RowGroup } from '@/components/lists/RowGroup';
import { ValueRow } from '@/components/lists/ValueRow';
import { APP_VERSION } from '@/constants/appVersion';
import { useZoneDatabaseVersion } from '@/hooks/useZoneDatabaseVersion';
import { NO_VALUE } from '@/utils/formatDuration';

export function AboutRows(): ReactElement {
  const databaseVersion = useZoneDatabaseVersion() ?? NO_VALUE;

  return (
    <RowGroup>
      <ValueRow icon="information-outline" title="Version" value={APP_VERSION} />
      <ValueRow icon="database-clock-outline" title="Time zone database" value={databaseVersion} />
      <ValueRow
        icon="shield-lock-outline"
        title="Privacy"
        description="No account, no ads and no tracking. Sixpip talks only to the time server you choose. Your history and location stay on this phone."
      />
      <ValueRow
        icon="book-open-outline"
        title="Data sources"
        description="Zone rules: IANA. Borders: © OpenStreetMap contributors (ODbL). Place names: GeoNames (CC BY 4.0)."
      />
    </RowGroup>
  );
}
