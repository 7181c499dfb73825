import { Pressable, StyleSheet, Text, View } from 'react-native';

import { SCREENING_EXPIRED_DISPLAY } from '../../constants/labels/people';
import { SHIFT_STATUS_DISPLAY } from '../../constants/labels/shiftStatus';
import { RADIUS, TYPOGRAPHY } from '../../constants/theme';
import { CELL_HEIGHT } from '../../hooks/useRosterLayout';
import { getLocalTime } from '../../utils/dateTime';
import { getCellShift } from '../../utils/rosterRows';
import { getDisplayStatus } from '../../utils/shiftStatus';
import { Icon } from '../Icon';

const MAX_FONT_SCALE = 1.15;

function createPressableStyle(style) {
  return ({ pressed }) => [styles.cell, style, pressed && styles.pressed];
}

/**
 * One person's day. A week change renders about 60 cells, so each has as few components as it can,
 * and uses React Native's Pressable and Text, which are cheaper than the themed ones.
 */
export function RosterCell({ label, shifts, canAddShift, now, timeZone, theme: { colors, tones }, onPress }) {
  const buttonProps = { role: 'button', 'aria-label': label, onPress };

  if (shifts.length === 0) {
    return canAddShift ? (
      <Pressable
        style={createPressableStyle([styles.empty, { borderColor: colors.outlineVariant }])}
        {...buttonProps}
      >
        <Icon name="plus" size={16} color={colors.outline} />
      </Pressable>
    ) : (
      <View style={styles.cell} />
    );
  }

  const shift = getCellShift(shifts);
  const { icon, tone, outlined } = SHIFT_STATUS_DISPLAY[getDisplayStatus(shift, now)];
  const { text: color, fill } = tones[tone];
  return (
    <Pressable
      style={createPressableStyle([{ backgroundColor: fill }, outlined && { borderColor: color }])}
      {...buttonProps}
    >
      <Icon name={icon} size={14} color={color} />
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.start, { color }]}>
        {getLocalTime(shift.start, timeZone)}
      </Text>
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.end, { color }]}>
        {shifts.length > 1 ? `+${shifts.length - 1}` : getLocalTime(shift.end, timeZone)}
      </Text>
      {shift.screeningExpired && (
        <Icon name={SCREENING_EXPIRED_DISPLAY.icon} size={14} tone="danger" style={styles.mark} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: CELL_HEIGHT,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.input,
  },
  empty: { borderStyle: 'dashed' },
  pressed: { opacity: 0.5 },
  mark: { position: 'absolute', top: 0, right: 0 },
  start: { ...TYPOGRAPHY.captionStrong, fontVariant: ['tabular-nums'] },
  end: { ...TYPOGRAPHY.caption, fontVariant: ['tabular-nums'] },
});
