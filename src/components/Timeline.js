import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../constants/theme';
import { Avatar } from './Avatar';
import { Text } from './Text';

/**
 * Events joined by a vertical line, for use inside a Card.
 *
 * @param {object} props
 * @param {{ id: string, icon: string, title: string, caption: string, body?: string, tone?: string }[]} props.items
 *   `caption` says who and when.
 */
export function Timeline({ items }) {
  const { colors } = useTheme();

  return (
    <View role="list">
      {items.map((item, index) => {
        const hasNextItem = index < items.length - 1;
        return (
          <View key={item.id} accessible role="listitem" style={styles.item}>
            <View style={styles.marker}>
              <Avatar icon={item.icon} tone={item.tone ?? 'neutral'} size={32} />
              {hasNextItem && <View style={[styles.line, { backgroundColor: colors.outlineVariant }]} />}
            </View>
            <View style={[styles.text, hasNextItem && styles.spaced]}>
              <Text variant="bodyStrong">{item.title}</Text>
              <Text variant="caption" tone="secondary">
                {item.caption}
              </Text>
              {item.body ? <Text style={styles.body}>{item.body}</Text> : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.md },
  marker: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  text: { flex: 1 },
  spaced: { paddingBottom: SPACING.lg },
  body: { marginTop: SPACING.xs },
});
