import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAdoptLocation } from '../../hooks/useTimesheets';
import { describeAccuracy, findAdoptableEvent, listEntryChecks } from '../../utils/timesheetChecks';
import { Avatar, Button, Card, ConfirmDialog, ListRow, useSnackbar } from '..';

function AdoptLocationButton({ entry, clockEvent }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const adoption = useAdoptLocation({
    onSuccess() {
      setIsConfirming(false);
      showSnackbar('Location saved');
    },
  });

  function openDialog() {
    adoption.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant="outlined"
        icon="crosshairs-gps"
        label="Use as this address’s location"
        disabled={!isOnline}
        onPress={openDialog}
        style={styles.button}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="Use this location?"
        message={`Past and future shifts at ${entry.address} will be checked against where ${entry.workerName} clocked in${describeAccuracy(clockEvent)}.`}
        confirmLabel="Use location"
        isSaving={adoption.isPending}
        error={adoption.error}
        onConfirm={() => adoption.mutate({ shiftId: entry.shiftId, clockEventId: clockEvent.id })}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}

/** The entry's flags, and the result of its location check. */
export function EntryChecksCard({ entry, isCoordinator }) {
  const checks = listEntryChecks(entry);
  const adoptableEvent = isCoordinator && findAdoptableEvent(entry);
  if (checks.length === 0) {
    return null;
  }

  return (
    <Card padded={false} style={styles.card}>
      {checks.map(({ label, icon, tone, text }) => (
        <ListRow
          key={label}
          accessible
          title={label}
          subtitle={text}
          leading={<Avatar icon={icon} tone={tone} />}
        />
      ))}
      {adoptableEvent && <AdoptLocationButton entry={entry} clockEvent={adoptableEvent} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  button: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
