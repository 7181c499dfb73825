import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Columns, Divider, Text } from '..';
import { SPACING } from '../../constants/theme';
import { listSuggestedCandidates } from '../../utils/coverRows';
import { AssignDialog } from './AssignDialog';
import { CandidateRow } from './CandidateRow';
import { CandidateSheet } from './CandidateSheet';

/** Suggests the best candidates for direct assignment, and opens the list of all workers. */
export function AssignSection({ shift, candidates, now }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectedCandidate, setSelectedCandidate] = useState(null);
  const suggestions = listSuggestedCandidates(candidates);

  function closeOverlays() {
    setSelectedCandidate(null);
    setIsSheetOpen(false);
  }

  return (
    <View>
      {suggestions.length > 0 && (
        <Text variant="captionStrong" tone="secondary" style={styles.label}>
          Or assign someone
        </Text>
      )}
      {suggestions.map((candidate, index) => (
        <Fragment key={candidate.id}>
          {index > 0 && <Divider />}
          <CandidateRow candidate={candidate} shift={shift} now={now} onAssign={setSelectedCandidate} />
        </Fragment>
      ))}
      <Columns gap="xs">
        <Button variant="text" label="See all workers" onPress={() => setIsSheetOpen(true)} />
        <Button
          variant="text"
          label="Open shift"
          onPress={() => navigation.navigate('ShiftEditor', { shiftId: shift.id })}
        />
      </Columns>
      <CandidateSheet
        visible={isSheetOpen}
        shift={shift}
        candidates={candidates}
        now={now}
        onAssign={setSelectedCandidate}
        onDismiss={closeOverlays}
      />
      {selectedCandidate && (
        <AssignDialog
          shift={shift}
          candidate={selectedCandidate}
          now={now}
          onAssigned={closeOverlays}
          onDismiss={() => setSelectedCandidate(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.xs },
});
