import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmDialog, FormScreen, IconButton, Notice, useSnackbar } from '../../components';
import { EmergencyNotice } from '../../components/incidents/EmergencyNotice';
import { IncidentFormFields } from '../../components/incidents/IncidentFormFields';
import { useIncidentForm } from '../../hooks/useIncidentForm';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSubmitIncident } from '../../hooks/useSubmitIncident';

const KEEP_DRAFT_DIALOG = {
  title: 'This report hasn’t been sent',
  message: 'Coordinators can’t see it until you submit it. It stays on this phone as a draft.',
  confirmLabel: 'Keep as draft',
  destructive: false,
};

function StorageFailureNotice() {
  return (
    <Notice
      announce
      tone="warning"
      title="Couldn’t save the draft"
      message="This phone may be full. Keep Rosella open until the report is sent."
    />
  );
}

export function IncidentFormScreen({ navigation, route }) {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const { form, participantOptions, hasDraft, hasStorageFailed, getDraft, storeDraft, discardDraft } =
    useIncidentForm(route.params ?? {});
  const submission = useSubmitIncident();
  const draftSave = useMutation({ mutationFn: storeDraft });
  const draftRemoval = useMutation({ mutationFn: discardDraft });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function submitReport(fields) {
    const { id, shiftId, participantName, values } = getDraft();
    submission.mutate({ report: { id, shiftId, ...fields }, participantName, photos: values.photos });
  }

  function leaveScreen() {
    if (submission.isSuccess) {
      showSnackbar('Report sent. Coordinators have been alerted.');
      navigation.replace('IncidentDetail', { incidentId: submission.data.id });
    } else {
      showSnackbar(draftSave.isSuccess ? 'Draft saved. It hasn’t been sent.' : 'Draft discarded');
      navigation.goBack();
    }
  }

  const action = isOnline
    ? { submitLabel: 'Submit report', submitIcon: 'send-outline', onSubmit: submitReport }
    : { submitLabel: 'Save draft', submitIcon: 'content-save-outline', onSubmit: () => draftSave.mutate() };

  return (
    <FormScreen
      worksOffline
      title="Report incident"
      headerRight={
        hasDraft && (
          <IconButton
            icon="trash-can-outline"
            label="Discard draft"
            disabled={submission.isPending}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )
      }
      toolbar={hasStorageFailed && <StorageFailureNotice />}
      form={form}
      {...action}
      isSaving={submission.isPending || draftSave.isPending}
      error={isOnline ? submission.error : draftSave.error}
      errorTitle="Not sent. If it’s urgent, call 000."
      hasUnsavedChanges={hasDraft}
      leaveDialog={KEEP_DRAFT_DIALOG}
      isSaved={submission.isSuccess || draftSave.isSuccess || draftRemoval.isSuccess}
      onSaved={leaveScreen}
    >
      <EmergencyNotice isOnline={isOnline} />
      <IncidentFormFields
        control={form.control}
        participantOptions={participantOptions}
        isLocked={submission.isPending}
      />
      <ConfirmDialog
        destructive
        visible={isConfirmingDiscard && !draftRemoval.isSuccess}
        title="Discard this report?"
        message="It will be deleted from this phone, with its photos."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isSaving={draftRemoval.isPending}
        error={draftRemoval.error}
        onConfirm={() => draftRemoval.mutate()}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    </FormScreen>
  );
}
