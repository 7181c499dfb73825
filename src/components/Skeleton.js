import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/theme';
import { Card } from './Card';
import { Row } from './Row';

/** A grey block in the shape of content that is loading. */
export function Skeleton({ width = '100%', height = 14, radius = RADIUS.input, style }) {
  const { colors } = useTheme();
  return (
    <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.outlineVariant }, style]} />
  );
}

/** Groups Skeletons into one progress indicator named "Loading". */
export function SkeletonGroup({ style, children }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.group, style]}>
      {children}
    </View>
  );
}

/** `count` loading cards, each with a title, `lineCount` lines and an optional `avatar`. */
export function SkeletonCards({ count = 4, lineCount = 1, avatar }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <Row gap="md">
            {avatar && <Skeleton width={40} height={40} radius={RADIUS.round} />}
            <View style={styles.lines}>
              <Skeleton width="50%" height={16} />
              {Array.from({ length: lineCount }, (_, lineIndex) => (
                <Skeleton key={lineIndex} width={lineIndex % 2 === 0 ? '85%' : '70%'} height={12} />
              ))}
            </View>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.md },
});
