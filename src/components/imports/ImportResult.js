import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState, Screen } from '..';
import { IMPORT_KIND_DISPLAY } from '../../constants/labels/imports';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeImportResult } from '../../utils/importText';

/** The Import screen after a save, which offers to invite new workers. */
export function ImportResult({ kind, result }) {
  const navigation = useNavigation();
  const title = describeImportResult(result, IMPORT_KIND_DISPLAY[kind].noun);
  const hasNewWorkers = kind === 'workers' && result.newCount > 0;
  useAnnouncement(title);

  const footer = hasNewWorkers ? (
    <>
      <Button
        icon="send-outline"
        label="Invite and activate"
        onPress={() => navigation.replace('InviteWorkers')}
      />
      <Button variant="text" label="Not now" onPress={() => navigation.goBack()} />
    </>
  ) : (
    <Button label="Done" onPress={() => navigation.goBack()} />
  );

  return (
    <Screen title={`Import ${kind}`} footer={footer}>
      <EmptyState
        icon="check"
        tone="success"
        title={title}
        message={
          hasNewWorkers
            ? 'Nobody has been emailed yet. New workers can sign in and be rostered once you activate them.'
            : 'You’ll find them under People.'
        }
      />
    </Screen>
  );
}
