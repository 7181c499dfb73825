import { useNavigation } from '@react-navigation/native';

import { Button, Card, Columns, Notice, Tag, Text } from '..';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIncidentDrafts } from '../../hooks/useIncidentDrafts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate } from '../../utils/dateTime';
import { formatRelativeDate } from '../../utils/dateTimeFormat';
import { formatCount } from '../../utils/text';
import { CallEmergencyButton } from './CallEmergencyButton';

function DraftCard({ draft }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const today = getLocalDate(useCurrentTime(), useTimeZone());
  const { date, time } = draft.values.occurredAt;
  const facts = [draft.participantName, `${formatRelativeDate(date, today)}, ${time}`];
  const openDraft = () => navigation.navigate('IncidentForm', { draftId: draft.id });

  return (
    <Card
      edgeTone="danger"
      title="Incident report"
      trailing={<Tag tone="danger" icon="alert-circle-outline" label="Not sent" />}
    >
      <Text variant="bodyStrong">{facts.filter(Boolean).join(' · ')}</Text>
      <Text tone="secondary">
        {isOnline
          ? 'It’s only on this phone until you submit it.'
          : 'Send it when you’re back online. If it’s urgent, call emergency services directly.'}
      </Text>
      {isOnline ? (
        <Button icon="send-outline" label="Review and send" onPress={openDraft} />
      ) : (
        <Columns>
          <Button variant="outlined" label="Open draft" onPress={openDraft} />
          <CallEmergencyButton />
        </Columns>
      )}
    </Card>
  );
}

function FailedPhotosNotice() {
  const navigation = useNavigation();
  const failedUploads = usePhotoUploads().uploads.filter(({ error }) => error);
  if (failedUploads.length === 0) {
    return null;
  }

  const [{ incidentId }] = failedUploads;
  return (
    <Notice
      tone="warning"
      icon="image-off-outline"
      title={`${formatCount(failedUploads.length, 'incident photo')} not sent`}
      message="The report itself was sent."
      action={{ label: 'View', onPress: () => navigation.navigate('IncidentDetail', { incidentId }) }}
    />
  );
}

/** Shows each incident draft on this phone, and photos that failed to upload. Otherwise it renders nothing. */
export function UnsentIncidentCard() {
  const { drafts } = useIncidentDrafts();

  return (
    <>
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      <FailedPhotosNotice />
    </>
  );
}
