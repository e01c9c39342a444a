import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PipsToggle } from '@/components/clock/PipsToggle';
import { HeaderAction } from '@/components/navigation/HeaderAction';
import { GAP, GUTTER } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useScreenLock } from '@/hooks/useScreenLock';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { DisplayZone } from '@/models/DisplayZone';

import { AccuracyBar } from './AccuracyBar';
import { ClockDisplay } from './ClockDisplay';
import { ZoneSwitch } from './ZoneSwitch';

const UTC_ZONE: DisplayZone = { name: 'UTC', getOffsetMin: () => 0, getAbbreviation: () => 'UTC' };

export function FullScreenClockScreen(): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { zone } = useTimeFormat();
  const [isUtc, setIsUtc] = useState(false);
  const { top, right, bottom, left } = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const width = windowSize.width - left - right - 2 * GUTTER;
  const height = windowSize.height - top - bottom;
  const isLandscape = width > height;
  const insetStyle = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };

  useScreenLock();

  return (
    <View style={[styles.screen, insetStyle, { backgroundColor: colors.brand }]}>
      {/* The status bar shows device time, which would contradict this clock in a photograph. */}
      <StatusBar style="light" hidden={isFocused} />
      <View style={styles.toolbar}>
        <HeaderAction
          icon="fullscreen-exit"
          label="Close full-screen clock"
          onPress={navigation.goBack}
        />
        <View style={styles.toolbarCenter}>
          <ZoneSwitch isUtc={isUtc} onChange={setIsUtc} />
          {isLandscape && <AccuracyBar />}
        </View>
        <PipsToggle />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <ClockDisplay zone={isUtc ? UTC_ZONE : zone} width={width} height={height} />
        {!isLandscape && <AccuracyBar />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  toolbarCenter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
  },
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
