import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, FormSheet, Row, Text, TextField } from '..';
import { INFORMED_PARTY_LABELS } from '../../constants/labels/incidents';
import { SPACING } from '../../constants/theme';
import { useAddIncidentUpdate } from '../../hooks/useIncidents';
import { useSession } from '../../hooks/useSession';
import { incidentUpdateResolver } from '../../utils/incidentForms';

const INFORMED_PARTIES_LABEL = 'Who was told?';

function InformedPartiesField({ control }) {
  const { field } = useController({ control, name: 'informedParties' });

  function toggleParty(party) {
    const otherParties = field.value.filter((value) => value !== party);
    field.onChange(field.value.includes(party) ? otherParties : [...otherParties, party]);
  }

  return (
    <View role="group" aria-label={INFORMED_PARTIES_LABEL}>
      <Text variant="captionStrong" tone="secondary">
        {INFORMED_PARTIES_LABEL}
      </Text>
      <Row wrap style={styles.chips}>
        {Object.entries(INFORMED_PARTY_LABELS).map(([party, label]) => (
          <Chip
            key={party}
            label={label}
            selected={field.value.includes(party)}
            onPress={() => toggleParty(party)}
          />
        ))}
      </Row>
    </View>
  );
}

export function IncidentUpdateSheet({ incident, onDismiss, onSaved }) {
  const isReporter = useSession().user.id === incident.reporterId;
  const addUpdate = useAddIncidentUpdate(incident.id);
  const form = useForm({
    resolver: incidentUpdateResolver,
    defaultValues: { body: '', informedParties: [] },
  });

  return (
    <FormSheet
      visible
      title="Add update"
      onDismiss={onDismiss}
      form={form}
      onSubmit={(values) => addUpdate.mutate(values, { onSuccess: () => onSaved('Update added') })}
      submitLabel="Save update"
      isSaving={addUpdate.isPending}
      error={addUpdate.error}
    >
      <TextField
        multiline
        control={form.control}
        name="body"
        label="Update"
        hint={`${isReporter ? 'Coordinators' : `Coordinators and ${incident.reporterName}`} can read this. It can’t be edited later.`}
      />
      <InformedPartiesField control={form.control} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0, marginTop: SPACING.xs },
});
