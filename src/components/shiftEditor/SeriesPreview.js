import { useState } from 'react';
import { View } from 'react-native';

import { Button, Notice, Skeleton, SkeletonGroup, Text } from '..';
import { RADIUS } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSeriesPreview } from '../../hooks/useSeriesPreview';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate } from '../../utils/dateTime';
import { formatDate, formatTimeRange } from '../../utils/dateTimeFormat';
import { formatIneligibility } from '../../utils/eligibilityText';
import { formatCount } from '../../utils/text';

const COLLAPSED_OCCURRENCE_COUNT = 3;

function OccurrenceNotice({ occurrences, describeOccurrence, ...noticeProps }) {
  const timeZone = useTimeZone();
  const [isExpanded, setIsExpanded] = useState(false);
  if (occurrences.length === 0) {
    return null;
  }

  const shownOccurrences = isExpanded ? occurrences : occurrences.slice(0, COLLAPSED_OCCURRENCE_COUNT);
  return (
    <Notice announce tone="warning" {...noticeProps}>
      {shownOccurrences.map((occurrence) => (
        <View key={occurrence.start} accessible>
          <Text variant="bodyStrong" tone="warning">
            {formatDate(getLocalDate(occurrence.start, timeZone))}
          </Text>
          <Text tone="warning">{describeOccurrence(occurrence, timeZone)}</Text>
        </View>
      ))}
      {shownOccurrences.length < occurrences.length && (
        <Button
          variant="text"
          tone="warning"
          label={`Show all ${occurrences.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Notice>
  );
}

/** Shows how many shifts `request` would create, and lists those that would be unfilled or moved. */
export function SeriesPreview({ request }) {
  const { data: preview, error, refetch } = useSeriesPreview(request);
  const errorMessage = useErrorMessage(error);

  if (error) {
    const retryAction = error.isRetryable && { label: 'Retry', onPress: () => refetch() };
    return (
      <Notice
        tone="warning"
        title="Couldn’t preview these shifts"
        message={errorMessage}
        action={retryAction}
      />
    );
  }
  if (!preview) {
    return (
      <SkeletonGroup>
        <Skeleton height={46} radius={RADIUS.card} />
      </SkeletonGroup>
    );
  }

  return (
    <>
      <Notice icon="calendar-sync" title={`${formatCount(preview.shiftCount, 'shift')} will be created`} />
      <OccurrenceNotice
        icon="account-question"
        title={`${preview.unfilledOccurrences.length} will be left unfilled`}
        occurrences={preview.unfilledOccurrences}
        describeOccurrence={({ reasons }, timeZone) => formatIneligibility(reasons[0], timeZone)}
      />
      <OccurrenceNotice
        icon="sun-clock-outline"
        title={`${preview.movedOccurrences.length} will move because the clocks go forward`}
        occurrences={preview.movedOccurrences}
        describeOccurrence={({ start, end }, timeZone) => formatTimeRange(start, end, timeZone)}
      />
    </>
  );
}
