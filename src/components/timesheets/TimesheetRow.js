import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../../constants/theme';
import { formatDate } from '../../utils/dateTimeFormat';
import { canApproveEntry, describeEntry, listEntryTags } from '../../utils/timesheetRows';
import { Card, Checkbox, Touchable } from '..';
import { EntryRowContent } from './EntryRowContent';

/** A coordinator's row. The checkbox lies over the button, since a button may hold no other control. */
export function TimesheetRow({ entry, isChecked, isOnline, onApprovalChange }) {
  const navigation = useNavigation();
  const { shiftId, workerId, workerName, participantName } = entry;
  const dateText = formatDate(entry.date, 'short');
  const tags = listEntryTags(entry);

  return (
    <Card padded={false}>
      <Touchable
        aria-label={`${workerName}, ${describeEntry(entry, tags)}`}
        onPress={() => navigation.navigate('TimesheetEntry', { shiftId, workerId })}
        style={styles.button}
      >
        <EntryRowContent
          entry={entry}
          title={workerName}
          subtitle={`${dateText} · ${participantName}`}
          tags={tags}
        />
      </Touchable>
      <Checkbox
        labelHidden
        label={`Approve ${workerName}, ${dateText} with ${participantName}`}
        checked={isChecked}
        disabled={!isOnline || !canApproveEntry(entry)}
        onChange={onApprovalChange}
        style={styles.checkbox}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    paddingVertical: SPACING.md,
    paddingLeft: SIZE.touchTarget + SPACING.xs,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  checkbox: { position: 'absolute', top: 1, left: SPACING.xs },
});
