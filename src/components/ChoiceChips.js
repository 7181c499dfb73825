import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { Chip } from './Chip';

/**
 * Chips of which one is selected.
 *
 * @param {object} props
 * @param {string} props.label The group's accessible name.
 * @param {{ value: *, label: string, icon?: string, tone?: string }[]} props.options
 *   An option's `tone` shows while it is selected.
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 * @param {boolean} [props.scrollable] One line that scrolls to the screen's edges, for list filters.
 */
export function ChoiceChips({ label, options, value, onChange, scrollable }) {
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, scrollable ? styles.line : styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          tone={option.value === value ? option.tone : undefined}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrollable) {
    return group;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  wrap: { flexWrap: 'wrap' },
  line: { paddingHorizontal: SPACING.lg },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
});
