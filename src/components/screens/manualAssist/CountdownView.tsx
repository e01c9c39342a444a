import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/forms/ActionButton';
import { NoticeBanner } from '@/components/layouts/NoticeBanner';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import { GAP } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useScreenLock } from '@/hooks/useScreenLock';
import type { CountingState } from '@/services/manualAssist/ManualAssistState';

import { AssistLayout } from './AssistLayout';
import { AssistOptions } from './AssistOptions';
import { AssistSteps } from './AssistSteps';
import { CountdownBanners } from './CountdownBanners';
import { CountdownDial } from './CountdownDial';
import { TargetTime } from './TargetTime';

const DIAL_SIZE = 236;
const COMPACT_DIAL_SIZE = 196;
const MAX_COMPACT_WINDOW_HEIGHT = 720;
const MIN_WIDE_WINDOW_WIDTH = 780;

export function CountdownView({ state }: { state: CountingState }): ReactElement {
  const { manualAssist } = useServices();
  const { width, height } = useWindowDimensions();
  const isLandscape = useIsLandscape();

  useScreenLock();

  return (
    <AssistLayout
      isRefreshing={state.isRefreshing}
      footer={
        <ActionButton
          icon="open-in-new"
          label="Open date settings"
          onPress={manualAssist.openDateSettings}
        />
      }
    >
      {state.hasLaunchFailed && (
        <NoticeBanner
          tone="error"
          title="Could not open the date settings"
          body="Find “Date & time” in your phone’s Settings app. The countdown carries on."
        />
      )}
      <View style={[styles.countdown, isLandscape && styles.landscapeCountdown]}>
        <TargetTime isCompact={isLandscape && width < MIN_WIDE_WINDOW_WIDTH} />
        <CountdownDial size={height > MAX_COMPACT_WINDOW_HEIGHT ? DIAL_SIZE : COMPACT_DIAL_SIZE} />
      </View>
      <CountdownBanners state={state} />
      <AssistSteps />
      <AssistOptions />
      <SecondaryText variant="bodySmall" style={styles.hint}>
        Some phones hide overlays in Settings: use the notification.
      </SecondaryText>
    </AssistLayout>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center', gap: GAP, marginBottom: 4 },
  landscapeCountdown: { flexDirection: 'row', justifyContent: 'space-evenly' },
  hint: { textAlign: 'center' },
});
