import type { Settings } from '@/models/Settings';

import type { IconName } from './icons';

export const ZONE_MODES: Record<Settings['tzMode'], { title: string; icon: IconName }> = {
  system: { title: 'Follow system', icon: 'earth' },
  location: { title: 'Auto by location', icon: 'crosshairs-gps' },
  zone: { title: 'Chosen zone', icon: 'map-marker-outline' },
  offset: { title: 'Custom offset', icon: 'plus-minus-variant' },
};
