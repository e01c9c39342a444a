import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ZoneCatalog } from '@/services/timeZone/TimeZoneService';

/** Returns null until the zone names have loaded. */
export function useZoneCatalog(): ZoneCatalog | null {
  const { timeZone } = useServices();
  const [catalog, setCatalog] = useState<ZoneCatalog | null>(null);

  useEffect(() => void timeZone.loadCatalog().then(setCatalog), [timeZone]);

  return catalog;
}
