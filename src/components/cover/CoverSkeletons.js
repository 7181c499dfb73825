import { StyleSheet, View } from 'react-native';

import { Card, Row, Skeleton, SkeletonGroup } from '..';
import { RADIUS, SIZE, SPACING } from '../../constants/theme';

function CandidateShapes() {
  return (
    <View style={styles.candidates}>
      <Skeleton height={SIZE.button} radius={RADIUS.round} />
      {['60%', '45%', '55%'].map((width) => (
        <Row key={width} gap="md">
          <Skeleton width={40} height={40} radius={RADIUS.round} />
          <Skeleton width={width} />
        </Row>
      ))}
    </View>
  );
}

export function CandidatesSkeleton() {
  return (
    <SkeletonGroup>
      <CandidateShapes />
    </SkeletonGroup>
  );
}

export function CoverBoardSkeleton() {
  return (
    <SkeletonGroup>
      <Card featured style={styles.card}>
        <Skeleton width="50%" height={24} />
        <Skeleton width="40%" />
        <Skeleton width="70%" />
        <CandidateShapes />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  candidates: { gap: SPACING.xl, paddingBottom: SPACING.lg },
});
