import { StyleSheet } from 'react-native';

import { Card, Notice, Row, Text } from '..';
import { SPACING } from '../../constants/theme';
import { CallEmergencyButton } from './CallEmergencyButton';

/** Heads the incident form. Offline, it adds that the report reaches nobody. */
export function EmergencyNotice({ isOnline }) {
  if (!isOnline) {
    return (
      <Notice
        announce
        tone="danger"
        icon="cloud-off-outline"
        title="You can’t send this offline"
        message="It stays on this phone as a draft. If it’s urgent, call emergency services directly."
      >
        <CallEmergencyButton />
      </Notice>
    );
  }

  return (
    <Card tone="danger" padded={false}>
      <Row spread wrap style={styles.row}>
        <Text variant="bodyStrong" tone="danger">
          Is anyone in danger?
        </Text>
        <CallEmergencyButton variant="text" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
});
