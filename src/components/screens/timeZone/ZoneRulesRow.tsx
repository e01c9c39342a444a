import type { ReactElement } from 'react';

import { ValueRow } from '@/components/lists/ValueRow';
import { useServices } from '@/contexts/ServicesContext';
import { useZoneDatabaseVersion } from '@/hooks/useZoneDatabaseVersion';
import { hasNewerRules } from '@/services/timeZone/preferNewerRules';

export function ZoneRulesRow(): ReactElement {
  const { systemSettings } = useServices().platform;
  const version = useZoneDatabaseVersion();
  const source =
    version !== undefined && hasNewerRules(systemSettings, version)
      ? {
          description: `Your phone’s, newer than ${version}`,
          value: systemSettings.getZoneDataVersion(),
        }
      : { description: 'Built-in IANA tz database', value: version };

  return <ValueRow icon="database-clock-outline" title="Zone rules" {...source} />;
}
