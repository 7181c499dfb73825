import { StyleSheet } from 'react-native';

import { Avatar, Row, Text } from '..';
import { SPACING } from '../../constants/theme';
import { formatRowTotal } from '../../utils/rosterRows';

/** The person and their week's total. `totalSuffix` names the period where the row shows only one day. */
export function RosterRowHeader({ row, totalSuffix = '' }) {
  const avatarProps = row.personId === null ? { icon: 'help', tone: 'warning' } : { name: row.name };

  return (
    <Row style={styles.header}>
      <Avatar size={28} {...avatarProps} />
      <Row spread wrap style={styles.text}>
        <Text role="heading" aria-level={2} variant="cardTitle" style={styles.name}>
          {row.name}
        </Text>
        <Text tone="secondary">{formatRowTotal(row) + totalSuffix}</Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1, rowGap: 0 },
  name: { flexShrink: 1 },
});
