import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, Row, Tag, Text } from '..';
import { CASE_NOTE_CATEGORY_DISPLAY } from '../../constants/labels/caseNotes';
import { SEND_STATUS_DISPLAY } from '../../constants/labels/queue';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../hooks/useSession';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatTimestamp } from '../../utils/dateTimeFormat';

const PREVIEW_LINE_COUNT = 6;

/** A note's category, author and first lines. Pressing it opens the whole note. */
export function CaseNoteCard({ caseNote }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { user } = useSession();
  const timeZone = useTimeZone();
  const { id: caseNoteId, participantId } = caseNote;
  const sendStatusDisplay = SEND_STATUS_DISPLAY[caseNote.sendStatus];
  const bylineParts = [
    caseNote.authorId === user.id ? 'You' : caseNote.authorName,
    formatTimestamp(caseNote.createdAt, clock.getCurrentTime(), timeZone),
    caseNote.editedAt && 'edited',
  ];

  return (
    <Card onPress={() => navigation.navigate('CaseNoteEditor', { participantId, caseNoteId })}>
      <Row spread wrap>
        <Tag {...CASE_NOTE_CATEGORY_DISPLAY[caseNote.category]} />
        <Text variant="caption" tone="secondary" style={styles.byline}>
          {bylineParts.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <Text numberOfLines={PREVIEW_LINE_COUNT}>{caseNote.body}</Text>
      {sendStatusDisplay && (
        <Row>
          <Tag {...sendStatusDisplay} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  byline: { flexShrink: 1 },
});
