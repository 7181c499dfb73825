import { daysInWeek } from 'date-fns/constants';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Skeleton, SkeletonGroup } from '..';
import { RADIUS, SPACING } from '../../constants/theme';
import { CELL_HEIGHT, useRosterLayout } from '../../hooks/useRosterLayout';

const ROW_COUNT = 4;

export function RosterSkeleton() {
  const { stripStyle } = useRosterLayout();

  return (
    <SkeletonGroup style={styles.rows}>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <Card key={rowIndex} padded={false} style={styles.card}>
          <Row style={styles.header}>
            <Skeleton width={28} height={28} radius={RADIUS.round} />
            <Skeleton width="40%" height={16} />
          </Row>
          <View style={stripStyle}>
            {Array.from({ length: daysInWeek }, (_, dayIndex) => (
              <Skeleton key={dayIndex} height={CELL_HEIGHT} style={styles.cell} />
            ))}
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  card: { paddingBottom: 5 },
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  cell: { flex: 1 },
});
