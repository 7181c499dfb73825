import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useSnackbar } from '../components/Snackbar';
import { useServices } from '../contexts/ServicesContext';
import { uploadIncidentPhoto } from '../services/api/incidents';
import { useIncidentDrafts } from './useIncidentDrafts';
import { incidentKeys } from './useIncidents';
import { useOnForeground } from './useOnForeground';
import { useOnReconnect } from './useOnReconnect';
import { usePhotoUploads } from './usePhotoUploads';

const UPLOAD_RETRY_INTERVAL_MS = 60_000;

/** Sends the waiting photos one at a time. */
function usePhotoSending() {
  const { httpClient, files } = useServices();
  const queryClient = useQueryClient();
  const { uploads, saveUpload, removeUpload } = usePhotoUploads();
  const nextUpload = uploads.find(({ error }) => !error);

  const { mutate: sendPhoto, isPending } = useMutation({
    async mutationFn({ id, incidentId, file }) {
      await uploadIncidentPhoto(httpClient, incidentId, {
        id,
        uploadPart: await files.createUploadPart(file),
      });
      await queryClient.invalidateQueries({ queryKey: incidentKeys.getDetail(incidentId) });
    },
    onSuccess: (_result, upload) => removeUpload(upload),
    onError: ({ code, status, details, isRetryable }, upload) =>
      // A 401 is retried once the user has signed in again.
      saveUpload({ ...upload, error: { code, status, details, isRetryable: isRetryable || status === 401 } }),
  });

  useEffect(() => {
    if (nextUpload && !isPending) {
      sendPhoto(nextUpload);
    }
  }, [nextUpload, isPending, sendPhoto]);
}

function usePhotoRetries() {
  const { retryUploads } = usePhotoUploads();
  const retryOnSchedule = useEffectEvent(retryUploads);

  useOnForeground(retryUploads);
  useOnReconnect(retryUploads);
  useEffect(() => {
    retryOnSchedule();
    const timerId = setInterval(() => retryOnSchedule(), UPLOAD_RETRY_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);
}

function useUnsentDraftPrompt() {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [draft] = useIncidentDrafts().drafts;

  useOnReconnect(() => {
    if (draft && navigation.getCurrentRoute()?.name !== 'IncidentForm') {
      showSnackbar('You’re back online. Your incident report still needs to be sent.', {
        label: 'Review',
        onPress: () => navigation.navigate('IncidentForm', { draftId: draft.id }),
      });
    }
  });
}

/** Uploads incident photos in the background, and prompts for an unsent draft on reconnection. */
export function useIncidentSync() {
  usePhotoSending();
  usePhotoRetries();
  useUnsentDraftPrompt();
}
