import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/layouts/EmptyState';
import { RowDivider } from '@/components/lists/RowGroup';
import { MINUTE_MS } from '@/constants/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useClockReading } from '@/hooks/useClockReading';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { useTimeZoneState } from '@/hooks/useTimeZoneState';
import type { ZoneCatalog, ZoneEntry } from '@/services/timeZone/TimeZoneService';

import { ZoneRow } from './ZoneRow';

interface ZoneListProps {
  catalog: ZoneCatalog;
  query: string;
}

function moveToFront(entries: ZoneEntry[], zoneId: string): ZoneEntry[] {
  return [
    ...entries.filter((entry) => entry.zoneId === zoneId),
    ...entries.filter((entry) => entry.zoneId !== zoneId),
  ];
}

export function ZoneList({ catalog, query }: ZoneListProps): ReactElement {
  const navigation = useAppNavigation();
  const saveSettings = useSaveSettings();
  const insets = useSafeAreaInsets();
  const currentZoneId = useTimeZoneState('displayZone').name;
  const { referenceEpochMs } = useClockReading(MINUTE_MS);
  const listRef = useRef<FlashListRef<ZoneEntry>>(null);
  const entries = useMemo(() => {
    const matches = catalog.searchZones(query, referenceEpochMs);
    return query === '' ? moveToFront(matches, currentZoneId) : matches;
  }, [catalog, currentZoneId, query, referenceEpochMs]);

  useEffect(() => catalog.startPreloading(), [catalog]);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  async function selectZone(tzZone: string): Promise<void> {
    // After a double tap, the second call must not close the screen below this one.
    if ((await saveSettings({ tzMode: 'zone', tzZone })) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (entries.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title="No zone found"
        body="Try the country, a large city nearby, or an offset such as +5:30."
      />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.zoneId}
      renderItem={({ item }) => (
        <ZoneRow
          entry={item}
          epochMs={referenceEpochMs}
          isSelected={item.zoneId === currentZoneId}
          onSelect={selectZone}
        />
      )}
      ItemSeparatorComponent={RowDivider}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}
