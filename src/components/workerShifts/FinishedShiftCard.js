import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar, Card, ListRow } from '..';
import { SPACING } from '../../constants/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatClockedDuration, formatLatestClockEvent } from '../../utils/clockText';
import { CaseNoteOffer } from './CaseNoteOffer';

/** Confirms a recent clock-out on the home screen. */
export function FinishedShiftCard({ shift }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();

  return (
    <Card padded={false}>
      <ListRow
        leading={<Avatar icon="check" tone="success" />}
        title={`${formatClockedDuration(shift)} with ${shift.participantName}`}
        subtitle={formatLatestClockEvent(shift, timeZone)}
        onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      />
      <CaseNoteOffer shift={shift} style={styles.offer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
