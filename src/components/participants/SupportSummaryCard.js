import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, Row, Text } from '..';
import { usePhoneCall } from '../../hooks/usePhoneCall';

function EmergencyContactRow({ name, phone }) {
  const callPhone = usePhoneCall();

  return (
    <Row spread wrap>
      <View accessible style={styles.contact}>
        <Text variant="caption" tone="secondary">
          Emergency contact
        </Text>
        {name && <Text variant="bodyStrong">{name}</Text>}
        {phone && <Text tabular>{phone}</Text>}
      </View>
      {phone && (
        <Button
          variant="outlined"
          icon="phone-outline"
          label="Call"
          aria-label={`Call ${name ?? 'emergency contact'}`}
          onPress={() => callPhone(phone)}
        />
      )}
    </Row>
  );
}

export function SupportSummaryCard({ participant }) {
  const { supportSummary, emergencyContactName, emergencyContactPhone } = participant;

  return (
    <Card title="Support summary">
      <Text tone={supportSummary ? 'default' : 'secondary'}>
        {supportSummary || 'No support summary yet.'}
      </Text>
      {(emergencyContactName ?? emergencyContactPhone) && (
        <>
          <Divider />
          <EmergencyContactRow name={emergencyContactName} phone={emergencyContactPhone} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  contact: { flexGrow: 1, flexBasis: 120 },
});
