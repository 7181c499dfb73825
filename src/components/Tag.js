import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SHIFT_STATUS_DISPLAY } from '../constants/labels/shiftStatus';
import { RADIUS, SPACING } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * A small read-only label. Put tags in a `<Row wrap>`, since a column stretches them.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.icon]
 * @param {import('../constants/theme').Tone} [props.tone]
 * @param {boolean} [props.outlined]
 */
export function Tag({ label, icon, tone = 'neutral', outlined, style }) {
  const { text, fill } = useTheme().tones[tone];

  return (
    <View style={[styles.tag, { backgroundColor: fill, borderColor: outlined ? text : fill }, style]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** The Tag of a shift `status`, a key of SHIFT_STATUS_DISPLAY. Other props override the Tag's. */
export function ShiftStatusTag({ status, ...tagProps }) {
  return <Tag {...SHIFT_STATUS_DISPLAY[status]} {...tagProps} />;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  label: { flexShrink: 1 },
});
