import { LinearGradient } from 'expo-linear-gradient';
import { useDeferredValue } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon, Text } from '..';
import { CLOCK_KIND_DISPLAY } from '../../constants/labels/clockEvents';
import { RADIUS, SHADOW, SIZE, SPACING } from '../../constants/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getAvailableClockKind, getShiftProgress } from '../../utils/clockState';
import { describeClockInOpening } from '../../utils/clockText';
import { ClockRing } from './ClockRing';

// The circle grows with its text up to this scale. A larger one needs scrolling below the offline banner.
const MAX_FONT_SCALE = 1.5;
const PRESSED_SCALE = 0.95;

/** The main clock button, for a `shift` that is before its clock-in window or inside a clock window. */
export function RoundClockButton({ shift, now, onClock }) {
  const { tones } = useTheme();
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const kind = getAvailableClockKind(shift, now);
  // The ring loads the SVG library, which must not delay the new label.
  const hasProgressRing = useDeferredValue(kind === 'out', false);
  const ringSize = SIZE.clockRing * scale;
  const sizeStyle = { width: SIZE.clockButton * scale, height: SIZE.clockButton * scale };
  const ringStyle = {
    width: ringSize,
    height: ringSize,
    backgroundColor: kind === 'in' ? tones.info.fill : undefined,
  };

  return (
    <View style={[styles.circle, styles.ring, ringStyle]}>
      {hasProgressRing && <ClockRing size={ringSize} progress={getShiftProgress(shift, now)} />}
      {kind ? (
        <EnabledButton kind={kind} style={sizeStyle} onPress={() => onClock(shift, kind)} />
      ) : (
        <DisabledButton shift={shift} now={now} style={sizeStyle} />
      )}
    </View>
  );
}

function EnabledButton({ kind, style, onPress }) {
  const { colors, gradients } = useTheme();
  const { action, icon, gradient } = CLOCK_KIND_DISPLAY[kind];

  return (
    <Pressable
      role="button"
      aria-label={action}
      hitSlop={SPACING.md}
      onPress={onPress}
      style={({ pressed }) => [styles.enabled, pressed && styles.pressed]}
    >
      <LinearGradient
        colors={gradients[gradient]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.circle, styles.enabledContent, style]}
      >
        <Icon name={icon} size={36} color={colors.onGradient} />
        <Text variant="cardTitle" color={colors.onGradient} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {action}
        </Text>
      </LinearGradient>
    </Pressable>
  );
}

function DisabledButton({ shift, now, style }) {
  const { colors } = useTheme();
  const { day, time, sentence } = describeClockInOpening(shift, now, useTimeZone());
  const textProps = { tone: 'neutral', maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <Pressable
      disabled
      role="button"
      aria-label={sentence}
      style={[styles.circle, { backgroundColor: colors.outlineVariant }, style]}
    >
      <Icon name="lock-clock" size={24} tone="neutral" />
      <Text variant="captionStrong" {...textProps}>
        Clock in opens
      </Text>
      <Text variant="keyNumber" tabular {...textProps}>
        {time}
      </Text>
      {day && (
        <Text variant="caption" {...textProps}>
          {day}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  ring: { alignSelf: 'center' },
  enabled: { borderRadius: RADIUS.round, boxShadow: SHADOW.floating },
  enabledContent: { gap: SPACING.xs },
  pressed: { transform: [{ scale: PRESSED_SCALE }] },
});
