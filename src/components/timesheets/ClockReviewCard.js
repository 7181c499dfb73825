import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { ENTRY_FIELD_DISPLAY, REVIEW_REASON_LABELS } from '../../constants/labels/timesheets';
import { useAcceptClockEvents, useDismissClockEvents } from '../../hooks/useTimesheets';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatClockTime, formatDistance } from '../../utils/timesheetFormat';
import { Card, Checkbox, IconRow, Text, useSnackbar } from '..';
import { DecisionButtons } from './DecisionButtons';

function describeEvent(event, entry, timeZone) {
  const timeText = `Clock-${event.kind} ${formatClockTime(event.effectiveTime, timeZone, entry.date)}`;
  return event.flags.includes('off-site')
    ? `${timeText}, ${formatDistance(event.distanceMetres)} from the address`
    : timeText;
}

function ReviewForm({ entry, events }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const showSnackbar = useSnackbar();
  const [isUncheckedById, setIsUncheckedById] = useState({});
  const clockEventIds = events.map((event) => event.id).filter((id) => !isUncheckedById[id]);
  const { shiftId, workerId, version } = entry;
  const acceptMutation = useAcceptClockEvents({ onSuccess: () => showSnackbar('Clock time accepted') });
  const dismissMutation = useDismissClockEvents({
    onSuccess() {
      showSnackbar('Clock time dismissed');
      // An entry that held only these events can now answer 404.
      const isEntryEmpty = !entry.clockedInAt && clockEventIds.length === events.length;
      if (isEntryEmpty && navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <>
      <View>
        {events.map((event) => (
          <Checkbox
            key={event.id}
            label={describeEvent(event, entry, timeZone)}
            checked={!isUncheckedById[event.id]}
            onChange={(checked) => setIsUncheckedById({ ...isUncheckedById, [event.id]: !checked })}
          />
        ))}
      </View>
      {entry.clockedInAt && <Text tone="secondary">An accepted time replaces the one above.</Text>}
      {entry.shiftStatus === 'scheduled' &&
        events.some((event) => event.reviewReason !== 'shift_reassigned') && (
          <Text tone="secondary">This shift is still on the roster. Accepting marks it as worked.</Text>
        )}
      <DecisionButtons
        variables={{ shiftId, workerId, version, clockEventIds }}
        acceptMutation={acceptMutation}
        rejectMutation={dismissMutation}
        rejectLabel="Dismiss"
        rejectTitle="Dismiss clock time"
        disabled={clockEventIds.length === 0}
      />
    </>
  );
}

/** Clock events that were queued offline and no longer fitted the shift when they arrived. */
export function ClockReviewCard({ entry, isCoordinator }) {
  const timeZone = useTimeZone();
  const events = entry.clockEvents.filter((event) => event.isAwaitingReview);
  const reasons = new Set(events.map((event) => REVIEW_REASON_LABELS[event.reviewReason]));
  const { label, tone } = ENTRY_FIELD_DISPLAY.needsReview;

  return (
    <Card title={label} edgeTone={tone}>
      <Text tone="secondary">
        Saved on the phone and sent later. {[...reasons].join(' ')} It counts only if{' '}
        {isCoordinator ? 'you accept' : 'your coordinator accepts'} it.
      </Text>
      {isCoordinator ? (
        <ReviewForm entry={entry} events={events} />
      ) : (
        events.map((event) => (
          <IconRow key={event.id} icon={event.kind === 'in' ? 'login' : 'logout'}>
            {describeEvent(event, entry, timeZone)}
          </IconRow>
        ))
      )}
    </Card>
  );
}
