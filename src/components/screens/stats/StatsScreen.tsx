import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { ActionButton } from '@/components/forms/ActionButton';
import { EmptyState } from '@/components/layouts/EmptyState';
import { AppHeader } from '@/components/navigation/AppHeader';
import { HeaderAction } from '@/components/navigation/HeaderAction';
import { type MenuAction, OverflowMenu } from '@/components/navigation/OverflowMenu';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useExportHistory } from '@/hooks/useExportHistory';
import { useSyncHistory } from '@/hooks/useSyncHistory';

import { ClearHistoryDialog } from './ClearHistoryDialog';
import { EmptyHistory } from './EmptyHistory';
import { HistoryList } from './HistoryList';

export function StatsScreen(): ReactElement {
  const { colors } = useAppTheme();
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
        body="Nothing was deleted. Free some storage on your phone, then try again."
      >
        <ActionButton icon="refresh" label="Try again" onPress={history.retryLoad} />
      </EmptyState>
    );
  }

  return (
    <View style={styles.screen}>
      <AppHeader title="Stats">
        {isExporting && (
          <ActivityIndicator
            aria-label="Exporting"
            size={20}
            color={colors.onBrand}
            style={styles.progress}
          />
        )}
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
  progress: { width: MIN_TOUCH_TARGET },
});
