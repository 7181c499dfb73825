import { StyleSheet, View } from 'react-native';

import { Card, IconRow, QueryState, Row, Text, Touchable } from '..';
import { INELIGIBILITY_ICONS, UNAVAILABILITY_REASON_DISPLAY } from '../../constants/labels/cover';
import { SPACING } from '../../constants/theme';
import { useCandidates } from '../../hooks/useCover';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatUnavailability } from '../../utils/coverText';
import { formatShiftTimes } from '../../utils/dateTimeFormat';
import { FeaturedName } from '../people/FeaturedName';
import { AssignSection } from './AssignSection';
import { CandidatesSkeleton } from './CoverSkeletons';
import { OfferSection } from './OfferSection';
import { StartsInTag } from './StartsInTag';

/** A shift with both paths to cover. With `onCollapse`, its heading is a button. */
export function ExpandedCoverCard({ shift, now, onCollapse }) {
  const candidatesQuery = useCandidates(shift.id);
  const heading = <ShiftHeading shift={shift} now={now} />;

  return (
    <Card featured style={styles.card}>
      {onCollapse ? (
        <Touchable aria-expanded onPress={onCollapse}>
          {heading}
        </Touchable>
      ) : (
        heading
      )}
      <VacancyCause unavailability={shift.unavailability} />
      <QueryState compact query={candidatesQuery} skeleton={<CandidatesSkeleton />}>
        {(candidates) => (
          <>
            <OfferSection shift={shift} candidates={candidates} />
            <AssignSection shift={shift} candidates={candidates} now={now} />
          </>
        )}
      </QueryState>
    </Card>
  );
}

function ShiftHeading({ shift, now }) {
  const timeZone = useTimeZone();

  return (
    <Row spread wrap>
      <View style={styles.summary}>
        <FeaturedName name={shift.participantName} />
        <Text variant="bodyStrong" tabular>
          {formatShiftTimes(shift, now, timeZone)}
        </Text>
      </View>
      <StartsInTag start={shift.start} now={now} urgentTone="danger" />
    </Row>
  );
}

function VacancyCause({ unavailability }) {
  if (!unavailability) {
    return <IconRow icon="account-question-outline">No worker is rostered</IconRow>;
  }
  const { isTimeOff, reason, note } = unavailability;
  return (
    <View style={styles.cause}>
      <IconRow icon={isTimeOff ? INELIGIBILITY_ICONS.time_off : UNAVAILABILITY_REASON_DISPLAY[reason].icon}>
        {formatUnavailability(unavailability)}
      </IconRow>
      {note !== '' && (
        <IconRow icon="message-text-outline" tone="secondary">
          {note}
        </IconRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingBottom: SPACING.sm },
  summary: { flexShrink: 1 },
  cause: { gap: SPACING.xs },
});
