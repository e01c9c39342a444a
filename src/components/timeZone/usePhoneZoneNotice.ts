import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import { useHasRoot } from '@/hooks/useHasRoot';
import { useSetting } from '@/hooks/useSetting';

import { describePhoneZone } from './describePhoneZone';
import type { ZoneNoticeContent } from './ZoneNotice';

export function usePhoneZoneNotice(): ZoneNoticeContent | null {
  const { comparison, displayZone, applyStatus } = useStore(useServices().timeZone);
  const tzMode = useSetting('tzMode');
  const tzZone = useSetting('tzZone');
  const hasRoot = useHasRoot();
  const isAwaitingFirstFix = tzMode === 'location' && tzZone === null;

  return comparison === null || isAwaitingFirstFix
    ? null
    : describePhoneZone({
        ...comparison,
        zoneName: displayZone.name,
        tzMode,
        applyStatus,
        hasRoot,
      });
}
