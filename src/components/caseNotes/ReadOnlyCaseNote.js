import { useNavigation } from '@react-navigation/native';

import { Card, DetailRow, Divider, Notice, Row, Tag, Text } from '..';
import { CASE_NOTE_CATEGORY_DISPLAY } from '../../constants/labels/caseNotes';
import { SEND_STATUS_DISPLAY } from '../../constants/labels/queue';
import { useCaseNoteDraft } from '../../hooks/useCaseNoteForm';
import { useSession } from '../../hooks/useSession';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatDateTime } from '../../utils/dateTimeFormat';
import { CaseNoteSubject } from './CaseNoteSubject';

const SEND_STATUS_MESSAGES = {
  waiting: 'This note is saved on this phone. You can edit it once it has been sent.',
  rejected: 'This note is only on this phone.',
};

function SendStatusNotice({ sendStatus }) {
  const navigation = useNavigation();
  const { label, icon, tone } = SEND_STATUS_DISPLAY[sendStatus];
  const action = sendStatus === 'rejected' && {
    label: 'See why',
    onPress: () => navigation.navigate('UnsentItems'),
  };

  return (
    <Notice
      tone={tone}
      icon={icon}
      title={label}
      message={SEND_STATUS_MESSAGES[sendStatus]}
      action={action}
    />
  );
}

/** Shows an edit that was still a draft when the note locked, so that its text is not lost. */
function UnsavedEditCard({ caseNote }) {
  const { draft } = useCaseNoteDraft(caseNote.id);
  if (!draft || draft.body === caseNote.body) {
    return null;
  }

  return (
    <Card title="Your unsaved changes" edgeTone="warning">
      <Text tone="secondary">Copy anything you still need into a new note.</Text>
      <Text selectable>{draft.body}</Text>
    </Card>
  );
}

/** The whole text of a note that is locked, queued or someone else's. */
export function ReadOnlyCaseNote({ caseNote, participantName }) {
  const { user } = useSession();
  const timeZone = useTimeZone();
  const formatInstant = (instant) => formatDateTime(instant, timeZone, 'dayMonthYear');
  const readOnlyReason =
    caseNote.authorId === user.id
      ? 'The time for changing this note has passed. To correct it, add a new note.'
      : 'Only its author can change a note.';

  return (
    <>
      <CaseNoteSubject participantName={participantName} detail={formatInstant(caseNote.createdAt)} />
      <Card>
        <Row>
          <Tag {...CASE_NOTE_CATEGORY_DISPLAY[caseNote.category]} />
        </Row>
        <Text selectable variant="bodyLarge">
          {caseNote.body}
        </Text>
        <Divider />
        <DetailRow label="Written by" value={caseNote.authorName} />
        {caseNote.editedAt && <DetailRow label="Last edited" value={formatInstant(caseNote.editedAt)} />}
      </Card>
      {caseNote.sendStatus in SEND_STATUS_MESSAGES && <SendStatusNotice sendStatus={caseNote.sendStatus} />}
      {!caseNote.sendStatus && <Notice icon="lock-outline" title="Read-only" message={readOnlyReason} />}
      <UnsavedEditCard caseNote={caseNote} />
    </>
  );
}
