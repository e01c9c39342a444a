import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SHORT_PIP_SECONDS } from '@/constants/pips';
import { useAppTheme } from '@/hooks/useAppTheme';

const LONG_PIP_SECOND = 60;
const PIP_SECONDS = [...SHORT_PIP_SECONDS, LONG_PIP_SECOND];
const TICK_SECONDS = Array.from({ length: LONG_PIP_SECOND }, (_, index) => index + 1);

interface SecondsScaleProps {
  width: number;
  /** The current second, 0 to 59. */
  second: number;
}

/** The ticks of the seconds dial in a straight line, which leaves a wide screen to the digits. */
export function SecondsScale({ width, second }: SecondsScaleProps): ReactElement {
  const { colors } = useAppTheme();

  function getTickStyle(tickSecond: number): ViewStyle {
    const isCurrent = tickSecond % LONG_PIP_SECOND === second;
    if (tickSecond === LONG_PIP_SECOND) {
      return {
        width: isCurrent ? 10 : 7,
        height: isCurrent ? 32 : 24,
        backgroundColor: colors.pipAccent,
      };
    }
    if (SHORT_PIP_SECONDS.includes(tickSecond)) {
      const diameter = isCurrent ? 12 : 7;
      return { width: diameter, height: diameter, backgroundColor: colors.pipAccent };
    }
    if (isCurrent) {
      return { width: 5, height: 26, backgroundColor: colors.onBrand };
    }
    return {
      width: 2,
      height: tickSecond % 5 === 0 ? 18 : 10,
      backgroundColor: tickSecond < second ? colors.onBrand : colors.brandOutline,
    };
  }

  return (
    <View style={[styles.scale, { width }]}>
      {TICK_SECONDS.map((tickSecond) => (
        <View
          key={tickSecond}
          style={[styles.cell, PIP_SECONDS.includes(tickSecond) && styles.pipCell]}
        >
          <View style={[styles.tick, getTickStyle(tickSecond)]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', alignItems: 'center', height: 32, marginBottom: 6 },
  cell: { flexGrow: 1, flexBasis: 0, alignItems: 'center' },
  // Keeps the dots apart on a narrow scale.
  pipCell: { flexBasis: 6 },
  tick: { borderRadius: 6 },
});
