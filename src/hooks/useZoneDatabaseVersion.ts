import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Returns the IANA release of the bundled rules, or undefined until they have loaded. */
export function useZoneDatabaseVersion(): string | undefined {
  const { timeZone } = useServices();
  const [version, setVersion] = useState<string>();

  useEffect(() => void timeZone.getDatabaseVersion().then(setVersion), [timeZone]);

  return version;
}
