import { type ReactElement, useEffect, useState } from 'react';

import { RowGroup } from '@/components/lists/RowGroup';
import { ValueRow } from '@/components/lists/ValueRow';
import { APP_VERSION } from '@/constants/appVersion';
import { useServices } from '@/contexts/ServicesContext';

export function AboutRows(): ReactElement {
  const { timeZone } = useServices();
  const [databaseVersion, setDatabaseVersion] = useState<string>();

  useEffect(() => void timeZone.getDatabaseVersion().then(setDatabaseVersion), [timeZone]);

  return (
    <RowGroup>
      <ValueRow icon="information-outline" title="Version" value={APP_VERSION} />
      <ValueRow icon="database-clock-outline" title="Time zone database" value={databaseVersion} />
      <ValueRow
        icon="shield-lock-outline"
        title="Privacy"
        description="No account, no ads and no tracking. Sixpip talks only to the time server you choose. Your history and location stay on this phone."
      />
    </RowGroup>
  );
}
