import { StyleSheet } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDateRange } from '../../utils/dateTimeFormat';
import { Card, Icon, Row, Text, Touchable } from '..';

function MenuLabel({ label }) {
  return (
    <Row style={styles.menuLabel}>
      <Text variant="bodyStrong" tone="info" numberOfLines={1} style={styles.shrinking}>
        {label}
      </Text>
      <Icon name="menu-down" tone="info" />
    </Row>
  );
}

/** A PeriodBanner's second button. Other props go to Touchable. */
export function BannerMenuButton({ label, ...touchableProps }) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable style={[styles.button, !isLargeText && styles.menuButton]} {...touchableProps}>
      <MenuLabel label={label} />
    </Touchable>
  );
}

/** Shows `range` as a button, followed by `periodName` or by a BannerMenuButton in `children`. */
export function PeriodBanner({ range, periodName, onPress, children }) {
  const isLargeText = useIsLargeText();
  const rangeText = formatDateRange(range.from, range.to);

  return (
    <Card tone="info" padded={false} style={!isLargeText && styles.banner}>
      <Touchable
        aria-label={`Period, ${rangeText}`}
        onPress={onPress}
        style={[styles.button, isLargeText && styles.wrapping]}
      >
        <Row style={styles.range}>
          <Icon name="calendar-range" size={22} tone="info" />
          <Text variant="cardTitle" tone="info" style={styles.shrinking}>
            {rangeText}
          </Text>
        </Row>
        {periodName && <MenuLabel label={periodName} />}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row' },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.button,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  menuButton: { flexBasis: 0, minWidth: 112, justifyContent: 'flex-end', paddingLeft: 0 },
  menuLabel: { flexShrink: 1, gap: 0 },
  range: { flexGrow: 1, flexShrink: 1 },
  shrinking: { flexShrink: 1 },
  wrapping: { flexWrap: 'wrap' },
});
