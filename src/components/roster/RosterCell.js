import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SHIFT_STATUS_DISPLAY } from '../../constants/labels/shiftStatus';
import { RADIUS, TYPOGRAPHY } from '../../constants/theme';
import { CELL_HEIGHT } from '../../hooks/useRosterLayout';
import { getLocalTime } from '../../utils/dateTime';
import { getCellShift } from '../../utils/rosterRows';
import { getDisplayStatus } from '../../utils/shiftStatus';
import { Icon } from '../Icon';

const MAX_FONT_SCALE = 1.15;

function CellButton({ label, onPress, style, children }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.cell, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

/**
 * One person's day. A week change renders about 70 cells, so it uses React Native's Pressable and Text,
 * which are cheaper than the themed ones.
 */
export function RosterCell({ shifts, canAddShift, now, timeZone, ...buttonProps }) {
  const { colors, tones } = useTheme();

  if (shifts.length === 0) {
    return canAddShift ? (
      <CellButton style={[styles.empty, { borderColor: colors.outlineVariant }]} {...buttonProps}>
        <Icon name="plus" size={16} color={colors.outline} />
      </CellButton>
    ) : (
      <View style={[styles.cell, { borderColor: colors.surface }]} />
    );
  }

  const shift = getCellShift(shifts);
  const { icon, tone, outlined } = SHIFT_STATUS_DISPLAY[getDisplayStatus(shift, now)];
  const { text: color, fill } = tones[tone];
  return (
    <CellButton style={{ backgroundColor: fill, borderColor: outlined ? color : fill }} {...buttonProps}>
      <View style={styles.icons}>
        <Icon name={icon} size={14} color={color} />
        {shift.screeningExpired && <Icon name="shield-alert" size={14} tone="danger" />}
      </View>
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.start, { color }]}>
        {getLocalTime(shift.start, timeZone)}
      </Text>
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.end, { color }]}>
        {shifts.length > 1 ? `+${shifts.length - 1}` : getLocalTime(shift.end, timeZone)}
      </Text>
    </CellButton>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: CELL_HEIGHT,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  empty: { borderStyle: 'dashed' },
  pressed: { opacity: 0.5 },
  icons: { flexDirection: 'row' },
  start: { ...TYPOGRAPHY.captionStrong, fontVariant: ['tabular-nums'] },
  end: { ...TYPOGRAPHY.caption, fontVariant: ['tabular-nums'] },
});
