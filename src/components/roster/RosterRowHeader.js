import { StyleSheet } from 'react-native';

import { Avatar, Row, Text } from '..';
import { SPACING } from '../../constants/theme';
import { formatRowTotal } from '../../utils/rosterRows';

export function RosterRowHeader({ row }) {
  const avatarProps = row.personId === null ? { icon: 'help', tone: 'warning' } : { name: row.name };

  return (
    <Row style={styles.header}>
      <Avatar size={28} {...avatarProps} />
      <Text role="heading" aria-level={2} variant="cardTitle" style={styles.name}>
        {row.name}
      </Text>
      <Text tone="secondary">{formatRowTotal(row)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  name: { flex: 1 },
});
