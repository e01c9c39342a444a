import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Settings } from '@/models/Settings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useServices().settings, (settings) => settings[key]);
}
