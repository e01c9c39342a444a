import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 240;
const RISE_DISTANCE = 12;

/** Fades in and rises when it mounts. Reanimated skips the animation under reduced motion. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
