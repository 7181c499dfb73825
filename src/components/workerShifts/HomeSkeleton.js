import { StyleSheet } from 'react-native';

import { Card, Row, Skeleton, SkeletonGroup } from '..';
import { RADIUS, SIZE, SPACING } from '../../constants/theme';

export function HomeSkeleton() {
  return (
    <SkeletonGroup>
      <Card featured style={styles.card}>
        <Skeleton width="30%" />
        <Row gap="md">
          <Skeleton width={48} height={48} radius={RADIUS.round} />
          <Skeleton width="55%" height={24} />
        </Row>
        <Skeleton width="70%" />
      </Card>
      <Skeleton
        width={SIZE.clockButton}
        height={SIZE.clockButton}
        radius={RADIUS.round}
        style={styles.button}
      />
      <Skeleton height={84} radius={RADIUS.card} />
      <Skeleton width="35%" height={16} />
      <Skeleton height={66} radius={RADIUS.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xl },
  button: { alignSelf: 'center', marginVertical: SPACING.md },
});
