import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Row, Tag, Text, Touchable } from '..';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate, getMinutesBetween } from '../../utils/dateTime';
import {
  formatDuration,
  formatShiftTimes,
  formatTimeRange,
  formatTimeSince,
  formatTimeUntil,
} from '../../utils/dateTimeFormat';
import { PersonHeading } from '../people/PersonHeading';
import { ShiftFacts } from './ShiftFacts';

function getTimingTag(shift, now, timeZone) {
  if (shift.status === 'in_progress') {
    const workedMinutes = getMinutesBetween(shift.clockedInAt, now);
    const label = workedMinutes > 0 ? `On shift · ${formatDuration(workedMinutes)}` : 'On shift';
    return { label, icon: 'progress-clock', tone: 'active' };
  }
  if (getMinutesBetween(shift.start, now) > 0) {
    return {
      label: `Started ${formatTimeSince(shift.start, now, timeZone)}`,
      icon: 'clock-alert-outline',
      tone: 'warning',
    };
  }
  return {
    label: `Starts ${formatTimeUntil(shift.start, now, timeZone).toLowerCase()}`,
    icon: 'clock-outline',
    tone: 'info',
  };
}

export const FeaturedShiftCard = memo(function FeaturedShiftCard({ shift, now }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const heading = shift.status === 'in_progress' ? 'Current shift' : 'Next shift';
  const timingTag = getTimingTag(shift, now, timeZone);
  const startsToday = getLocalDate(shift.start, timeZone) === getLocalDate(now, timeZone);
  const timesText = startsToday
    ? formatTimeRange(shift.start, shift.end, timeZone)
    : formatShiftTimes(shift, now, timeZone);

  return (
    <Card featured padded={false}>
      <Touchable
        aria-label={`${heading}: ${shift.participantName}, ${timesText}. ${timingTag.label}`}
        style={styles.summary}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      >
        <Row spread wrap>
          <Text variant="bodyStrong" tone="secondary">
            {heading}
          </Text>
          <Tag {...timingTag} />
        </Row>
        <PersonHeading name={shift.participantName}>
          <Text variant="bodyLarge" tone="secondary">
            <Text variant="bodyLargeStrong" tabular>
              {timesText}
            </Text>
            {startsToday && ` · ${formatDuration(getMinutesBetween(shift.start, shift.end))}`}
          </Text>
        </PersonHeading>
      </Touchable>
      <View style={styles.facts}>
        <Divider />
        <ShiftFacts shift={shift} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderTopLeftRadius: RADIUS.featured,
    borderTopRightRadius: RADIUS.featured,
  },
  facts: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
