import { StyleSheet } from 'react-native';

import { Button, Card, Icon, Row, Text } from '..';
import { SPACING } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatTimestamp } from '../../utils/dateTimeFormat';
import {
  formatCountdown,
  formatDeadlineInstruction,
  getDeadlineTone,
  getNextDeadline,
} from '../../utils/incidentDeadlines';
import { formatAssessment } from '../../utils/incidentText';

function PromptCard({ tone, icon, label, headline, message, actionLabel, onPress }) {
  return (
    <Card featured tone={tone} style={styles.card}>
      <Row>
        <Icon name={icon} tone={tone} />
        <Text variant="bodyStrong" tone={tone} style={styles.label}>
          {label}
        </Text>
      </Row>
      <Text role="heading" aria-level={2} variant="featured" maxFontSizeMultiplier={1.5} tone={tone}>
        {headline}
      </Text>
      <Text tone={tone}>{message}</Text>
      <Button variant="outlined" tone={tone} label={actionLabel} onPress={onPress} style={styles.button} />
    </Card>
  );
}

/**
 * Asks whether `incident` is reportable, or counts down to its next deadline. Otherwise it renders nothing.
 *
 * @param {{ incident: object, onOpenSheet: (name: 'assessment' | 'notification' | 'form') => void }} props
 */
export function DeadlineCard({ incident, onOpenSheet }) {
  const now = useCurrentTime();
  const timeZone = useTimeZone();
  const deadline = getNextDeadline(incident);

  if (incident.reportableCategory === null) {
    return (
      <PromptCard
        tone="warning"
        icon="help-circle-outline"
        label="Not assessed yet"
        headline="Is this reportable?"
        message={`Allegations count. The NDIS Commission’s deadlines run from when you became aware: ${formatTimestamp(incident.awareAt, now, timeZone)}.`}
        actionLabel="Assess incident"
        onPress={() => onOpenSheet('assessment')}
      />
    );
  }

  return (
    deadline && (
      <PromptCard
        tone={getDeadlineTone(deadline, now)}
        icon="timer-alert-outline"
        label={formatAssessment(incident)}
        headline={formatCountdown(deadline, now)}
        message={formatDeadlineInstruction(incident, now, timeZone)}
        actionLabel={deadline.kind === 'form' ? 'Record 5-day form' : 'Record notification'}
        onPress={() => onOpenSheet(deadline.kind)}
      />
    )
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  label: { flex: 1 },
  button: { marginTop: SPACING.sm },
});
