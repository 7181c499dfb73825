import { StyleSheet } from 'react-native';

import { Card, Divider, Icon, ListRow } from '..';
import { SPACING } from '../../constants/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatDate, formatDateTime } from '../../utils/dateTimeFormat';
import { formatAssessment } from '../../utils/incidentText';

function DeadlineRow({ title, sentAt, dueText, onPress }) {
  const timeZone = useTimeZone();
  return (
    <>
      <Divider />
      <ListRow
        padded={false}
        leading={
          <Icon
            name={sentAt ? 'check-circle' : 'timer-outline'}
            size={24}
            tone={sentAt ? 'success' : 'secondary'}
          />
        }
        title={title}
        subtitle={sentAt ? `Recorded as sent ${formatDateTime(sentAt, timeZone, 'short')}` : `Due ${dueText}`}
        onPress={onPress}
      />
    </>
  );
}

/** An assessed incident's answer and what was sent to the Commission. Each row opens its sheet. */
export function CommissionRecordsCard({ incident, onOpenSheet }) {
  const timeZone = useTimeZone();

  return (
    <Card title="NDIS Commission" trailing={incident.commissionReference} style={styles.card}>
      <ListRow
        padded={false}
        icon="scale-balance"
        title={formatAssessment(incident)}
        subtitle={`Became aware ${formatDateTime(incident.awareAt, timeZone, 'short')}`}
        onPress={() => onOpenSheet('assessment')}
      />
      {incident.notificationDueAt && (
        <DeadlineRow
          title="24-hour notification"
          sentAt={incident.notifiedAt}
          dueText={formatDateTime(incident.notificationDueAt, timeZone)}
          onPress={() => onOpenSheet('notification')}
        />
      )}
      {incident.fiveDayFormDueDate && (
        <DeadlineRow
          title="5-day form"
          sentAt={incident.fiveDayFormSubmittedAt}
          dueText={formatDate(incident.fiveDayFormDueDate)}
          onPress={() => onOpenSheet('form')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
});
