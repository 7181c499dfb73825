import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MOTION_DURATION_MS, SPACING } from '../constants/theme';

/** A View that fades in and rises by `distance` when it mounts, except under reduced motion. */
export function FadeIn({ distance = SPACING.sm, style, ...viewProps }) {
  const isAnimated = useTheme().animation.scale > 0;
  const [progress] = useState(() => new Animated.Value(isAnimated ? 0 : 1));

  useEffect(() => {
    if (isAnimated) {
      Animated.timing(progress, { toValue: 1, duration: MOTION_DURATION_MS, useNativeDriver: true }).start();
    }
  }, [isAnimated, progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return <Animated.View style={[{ opacity: progress, transform: [{ translateY }] }, style]} {...viewProps} />;
}
