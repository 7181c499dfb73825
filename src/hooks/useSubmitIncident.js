import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { addIncidentUpdate, createIncident } from '../services/api/incidents';
import { describeReportChanges } from '../utils/incidentText';
import { useApiMutation } from './useApiMutation';
import { useContentId } from './useContentId';
import { useIncidentDrafts } from './useIncidentDrafts';
import { writeIncidentToCache } from './useIncidents';
import { usePhotoUploads } from './usePhotoUploads';
import { useTimeZone } from './useTimeZone';

/** A mutation of `{ report, participantName, photos }` that sends the report, then queues its photos. */
export function useSubmitIncident() {
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  const timeZone = useTimeZone();
  const { removeDraft } = useIncidentDrafts();
  const { enqueuePhotos } = usePhotoUploads();
  const getContentId = useContentId();

  async function sendReport(httpClient, { report, participantName }) {
    const incident = await createIncident(httpClient, report);
    // The two differ when an earlier attempt was stored, its response was lost, and the draft was then
    // edited. A report is never edited, so the differences become an update.
    const body = describeReportChanges({ ...report, participantName }, incident, timeZone);
    return body ? addIncidentUpdate(httpClient, incident.id, { id: getContentId(body), body }) : incident;
  }

  return useApiMutation(sendReport, {
    changeType: 'incident',
    async onSuccess(incident, { photos }) {
      writeIncidentToCache(queryClient, incident);
      await enqueuePhotos(incident.id, photos);
      await removeDraft(incident.id).catch((error) =>
        crashReporter.recordError(error, 'removeIncidentDraft'),
      );
    },
  });
}
