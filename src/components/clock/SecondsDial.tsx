import { Canvas, Circle, Points, type SkPoint } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';

import { SHORT_PIP_SECONDS } from '@/constants/pips';
import { useAppTheme } from '@/hooks/useAppTheme';

/** Lengths are for a dial of this diameter, and scale with `size`. */
const DESIGN_SIZE = 300;
const OUTER_RADIUS = 145;
const TICK_SECONDS = Array.from({ length: 54 }, (_, index) => index + 1);

export interface SecondsDialProps {
  size: number;
  /** The current second, 0 to 59. Null draws the static mark. */
  second: number | null;
  isOnBrand?: boolean;
}

/** Sixpip's mark: sixty ticks, of which the last five and the top one are the six pips. */
export const SecondsDial = memo(function SecondsDial({
  size,
  second,
  isOnBrand,
}: SecondsDialProps): ReactElement {
  const { colors } = useAppTheme();
  const elapsedColor = isOnBrand ? colors.onBrand : colors.primary;
  const remainingColor = isOnBrand ? colors.brandOutline : colors.outlineVariant;
  const pipColor = isOnBrand ? colors.pipAccent : colors.warning;
  const scale = size / DESIGN_SIZE;
  const lastElapsedSecond = second ?? 59;

  function getPoint(tickSecond: number, radius: number): SkPoint {
    const angle = (tickSecond / 60) * 2 * Math.PI;
    return {
      x: size / 2 + radius * scale * Math.sin(angle),
      y: size / 2 - radius * scale * Math.cos(angle),
    };
  }

  function renderTicks(
    seconds: number[],
    color: string,
    width: number,
    length?: number,
  ): ReactElement {
    const points = seconds.flatMap((tickSecond) => [
      getPoint(tickSecond, OUTER_RADIUS),
      getPoint(tickSecond, OUTER_RADIUS - (length ?? (tickSecond % 5 === 0 ? 14 : 8))),
    ]);
    return (
      <Points
        mode="lines"
        points={points}
        color={color}
        style="stroke"
        strokeCap="round"
        strokeWidth={Math.max(1, width * scale)}
      />
    );
  }

  const elapsedSeconds = TICK_SECONDS.filter((tickSecond) => tickSecond <= lastElapsedSecond);
  const remainingSeconds = TICK_SECONDS.filter((tickSecond) => tickSecond > lastElapsedSecond);

  return (
    <Canvas style={{ width: size, height: size }}>
      {remainingSeconds.length > 0 && renderTicks(remainingSeconds, remainingColor, 2.2)}
      {elapsedSeconds.length > 0 && renderTicks(elapsedSeconds, elapsedColor, 2.2)}
      {second !== null &&
        TICK_SECONDS.includes(second) &&
        renderTicks([second], elapsedColor, 5, 21)}
      {SHORT_PIP_SECONDS.map((pipSecond) => (
        <Circle
          key={pipSecond}
          c={getPoint(pipSecond, OUTER_RADIUS - 6)}
          r={(pipSecond === second ? 6.5 : 3.8) * scale}
          color={pipColor}
        />
      ))}
      {second === 0 ? renderTicks([0], pipColor, 10, 26) : renderTicks([0], pipColor, 7.5, 18)}
    </Canvas>
  );
});
