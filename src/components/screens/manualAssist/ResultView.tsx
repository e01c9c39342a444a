import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { ActionButton } from '@/components/forms/ActionButton';
import { ButtonRow } from '@/components/forms/ButtonRow';
import { SectionLabel } from '@/components/layouts/SectionLabel';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import { GAP, MAX_HEADLINE_FONT_SCALE } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { ResultState } from '@/services/manualAssist/ManualAssistState';
import { formatOffset } from '@/utils/formatDuration';

import { AssistLayout } from './AssistLayout';
import { describeResult } from './describeResult';
import { LastSyncBanner } from './LastSyncBanner';
import { StatusSummary } from './StatusSummary';

interface OffsetCellProps {
  label: string;
  offsetMs: number;
  color: string;
}

function OffsetCell({ label, offsetMs, color }: OffsetCellProps): ReactElement {
  return (
    <View accessible style={styles.cell}>
      <SectionLabel style={styles.cellText}>{label}</SectionLabel>
      <Text
        variant="headlineSmall"
        maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
        style={[styles.cellText, { color }]}
      >
        {formatOffset(offsetMs)}
      </Text>
    </View>
  );
}

export function ResultView({ result }: { result: ResultState }): ReactElement {
  const { manualAssist } = useServices();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const { verdict, offsetMs, clockStepMs, checkFailure } = result;
  const summary = describeResult(result);

  const footer =
    verdict === 'done' ? (
      <ActionButton label="Done" onPress={navigation.goBack} />
    ) : (
      <ButtonRow>
        <ActionButton variant="outlined" label="Close" onPress={navigation.goBack} />
        <ActionButton icon="refresh" label="Try again" onPress={manualAssist.startAttempt} />
      </ButtonRow>
    );

  return (
    <AssistLayout footer={footer}>
      <StatusSummary {...summary} />
      <SurfaceCard style={styles.comparison}>
        <OffsetCell
          label="Offset before"
          offsetMs={offsetMs + clockStepMs}
          color={colors.onSurfaceVariant}
        />
        <Icon source="arrow-right" size={22} color={colors.outline} />
        <OffsetCell label="Offset now" offsetMs={offsetMs} color={colors[summary.tone]} />
      </SurfaceCard>
      {checkFailure && <LastSyncBanner failure={checkFailure} onRetry={manualAssist.repeatCheck} />}
    </AssistLayout>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  cell: { flex: 1, gap: 2 },
  cellText: { textAlign: 'center' },
});
