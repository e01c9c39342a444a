import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/forms/ActionButton';
import { EmptyState } from '@/components/layouts/EmptyState';
import { AppHeader } from '@/components/navigation/AppHeader';
import { HeaderAction } from '@/components/navigation/HeaderAction';
import { HeaderSpinner } from '@/components/navigation/HeaderSpinner';
import { type MenuAction, OverflowMenu } from '@/components/navigation/OverflowMenu';
import { useServices } from '@/contexts/ServicesContext';
import { useExportHistory } from '@/hooks/useExportHistory';
import { useSyncHistory } from '@/hooks/useSyncHistory';

import { ClearHistoryDialog } from './ClearHistoryDialog';
import { EmptyHistory } from './EmptyHistory';
import { HistoryList } from './HistoryList';

export function StatsScreen(): ReactElement {
  const { history } = useServices();
  const { status, events } = useSyncHistory();
  const { isExporting, exportHistory } = useExportHistory();
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);
  const hasEvents = events.length > 0;

  const exportAction: MenuAction = {
    icon: 'share-variant-outline',
    label: 'Export as CSV',
    onPress: exportHistory,
  };
  const clearAction: MenuAction = {
    icon: 'delete-outline',
    label: 'Clear all',
    onPress: () => setIsClearDialogOpen(true),
  };

  function renderContent(): ReactElement {
    if (hasEvents || status === 'loading') {
      return <HistoryList status={status} events={events} />;
    }
    if (status === 'complete') {
      return <EmptyHistory />;
    }
    return (
      <EmptyState
        tone="error"
        icon="database-alert-outline"
        title="Could not read your history"
        body="Nothing was deleted. Free some storage, then try again."
      >
        <ActionButton icon="refresh" label="Try again" onPress={history.retryLoad} />
      </EmptyState>
    );
  }

  return (
    <View style={styles.screen}>
      <AppHeader title="Stats">
        {isExporting && <HeaderSpinner label="Exporting" />}
        {hasEvents && !isExporting && <HeaderAction {...exportAction} />}
        {hasEvents && <OverflowMenu actions={[exportAction, clearAction]} />}
      </AppHeader>
      {renderContent()}
      {isClearDialogOpen && <ClearHistoryDialog onDismiss={() => setIsClearDialogOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
