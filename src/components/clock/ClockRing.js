import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';

const STROKE_WIDTH = 5;

/** A decorative ring of diameter `size` that fills clockwise from the top as `progress` goes from 0 to 1. */
export function ClockRing({ size, progress }) {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.outlineVariant} />
        <Circle
          {...circleProps}
          stroke={colors.clockProgress}
          strokeLinecap="round"
          strokeDasharray={[circumference * progress, circumference]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
});
