import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Icon, Row, Tag, Text, Touchable } from '..';
import { RADIUS, SIZE, SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatCandidateFigures } from '../../utils/coverText';
import { describeAwardWarning, formatIneligibility } from '../../utils/eligibilityText';

const AVATAR_SIZE = 40;

function listTags({ offerStatus, hasReportedUnavailable, reasons, warnings }) {
  return [
    hasReportedUnavailable && { label: 'Can’t attend', icon: 'account-alert', tone: 'danger' },
    offerStatus === 'pending' &&
      reasons.length === 0 && { label: 'Waiting', icon: 'send-outline', tone: 'info' },
    offerStatus === 'declined' && { label: 'Declined', icon: 'close' },
    ...warnings.map((warning) => ({
      label: describeAwardWarning(warning).label,
      icon: 'alert-outline',
      tone: 'warning',
    })),
  ].filter(Boolean);
}

/** A worker with their figures, or the reasons that they are ineligible. Pressing the name calls them. */
export function CandidateRow({ candidate, shift, now, onAssign }) {
  const { name, phone, reasons } = candidate;
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const callPhone = usePhoneCall();
  const isEligible = reasons.length === 0;
  const description = isEligible
    ? formatCandidateFigures(candidate, shift, now, timeZone)
    : reasons.map((reason) => formatIneligibility(reason, timeZone)).join('\n');
  const tags = listTags(candidate);
  const summary = (
    <Row gap="md" style={styles.topAligned}>
      {!isLargeText && <Avatar name={name} size={AVATAR_SIZE} tone={isEligible ? undefined : 'neutral'} />}
      <View style={styles.text}>
        <Row gap="xs">
          <Text variant="bodyLargeStrong" style={styles.name}>
            {name}
          </Text>
          {phone && <Icon name="phone-outline" size={16} tone="primary" />}
        </Row>
        <Text variant="caption" tone="secondary">
          {description}
        </Text>
      </View>
    </Row>
  );

  return (
    <View style={styles.row}>
      <Row gap="xs">
        {phone ? (
          <Touchable
            aria-label={`Call ${name}. ${description}`}
            onPress={() => callPhone(phone)}
            style={styles.summary}
          >
            {summary}
          </Touchable>
        ) : (
          <View accessible style={styles.summary}>
            {summary}
          </View>
        )}
        {isEligible && (
          <Button
            variant="text"
            label="Assign"
            aria-label={`Assign ${name}`}
            disabled={!isOnline}
            onPress={() => onAssign(candidate)}
            style={styles.assignButton}
          />
        )}
      </Row>
      {tags.length > 0 && (
        <Row accessible wrap gap="xs" style={!isLargeText && styles.indented}>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  summary: { flex: 1, justifyContent: 'center', minHeight: SIZE.touchTarget, borderRadius: RADIUS.input },
  topAligned: { alignItems: 'flex-start' },
  text: { flex: 1 },
  name: { flexShrink: 1 },
  indented: { marginLeft: AVATAR_SIZE + SPACING.md },
  assignButton: { marginRight: -SPACING.sm },
});
