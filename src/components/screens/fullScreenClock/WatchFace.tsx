import { Canvas, Circle, Line, type SkPoint } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SecondsDial } from '@/components/clock/SecondsDial';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { useAppTheme } from '@/hooks/useAppTheme';

const HOURS = Array.from({ length: 12 }, (_, index) => index + 1);

interface WatchFaceProps {
  size: number;
  /** The epoch time plus the zone's offset, in whole seconds. */
  localEpochSeconds: number;
}

/** An analogue face, against which the hands of a watch can be compared. */
export function WatchFace({ size, localEpochSeconds }: WatchFaceProps): ReactElement {
  const { colors } = useAppTheme();
  const center = { x: size / 2, y: size / 2 };

  /** `turns` is the clockwise angle from the top, and `radiusRatio` is a fraction of the radius. */
  function getPoint(turns: number, radiusRatio: number): SkPoint {
    return {
      x: center.x * (1 + radiusRatio * Math.sin(turns * 2 * Math.PI)),
      y: center.y * (1 - radiusRatio * Math.cos(turns * 2 * Math.PI)),
    };
  }

  function renderNumeral(hour: number): ReactElement {
    const { x, y } = getPoint(hour / 12, 0.735);
    const boxSize = size * 0.12;
    const box = {
      left: x - boxSize / 2,
      top: y - boxSize / 2,
      width: boxSize,
      lineHeight: boxSize,
    };
    return (
      <Text
        key={hour}
        variant="titleLarge"
        allowFontScaling={false}
        style={[styles.numeral, box, { color: colors.onBrandVariant, fontSize: size * 0.065 }]}
      >
        {hour}
      </Text>
    );
  }

  function renderHand(
    periodMs: number,
    lengthRatio: number,
    widthRatio: number,
    color: string,
    tailRatio = 0,
  ): ReactElement {
    const turns = ((localEpochSeconds * SECOND_MS) % periodMs) / periodMs;
    return (
      <Line
        p1={getPoint(turns, -tailRatio)}
        p2={getPoint(turns, lengthRatio)}
        color={color}
        style="stroke"
        strokeCap="round"
        strokeWidth={size * widthRatio}
      />
    );
  }

  return (
    <View aria-hidden>
      <SecondsDial isOnBrand size={size} second={localEpochSeconds % 60} />
      {HOURS.map(renderNumeral)}
      <View style={StyleSheet.absoluteFill}>
        <Canvas style={{ width: size, height: size }}>
          {renderHand(12 * HOUR_MS, 0.44, 0.03, colors.onBrand)}
          {renderHand(HOUR_MS, 0.64, 0.02, colors.onBrand)}
          {renderHand(MINUTE_MS, 0.79, 0.008, colors.pipAccent, 0.16)}
          <Circle c={center} r={size * 0.024} color={colors.pipAccent} />
          <Circle c={center} r={size * 0.009} color={colors.brand} />
        </Canvas>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  numeral: { position: 'absolute', textAlign: 'center' },
});
