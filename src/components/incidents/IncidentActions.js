import { Button, Columns, SaveNotice, useSnackbar } from '..';
import { useStartIncidentReview } from '../../hooks/useIncidents';
import { useIsOnline } from '../../hooks/useIsOnline';

/** A coordinator's two actions for the incident's status. */
export function IncidentActions({ incident, onOpenSheet }) {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const review = useStartIncidentReview(incident);
  const isClosed = incident.status === 'closed';

  function startReview() {
    review.mutate(undefined, {
      onSuccess: () => showSnackbar(isClosed ? 'Incident reopened' : 'Now under review'),
    });
  }

  const updateAction = { label: 'Add update', onPress: () => onOpenSheet('update') };
  const closeAction = { label: 'Close with outcome', variant: 'filled', onPress: () => onOpenSheet('close') };
  const reviewAction = {
    label: isClosed ? 'Reopen' : 'Set under review',
    loading: review.isPending,
    onPress: startReview,
  };
  const actionsByStatus = {
    submitted: [reviewAction, closeAction],
    under_review: [updateAction, closeAction],
    closed: [updateAction, reviewAction],
  };

  return (
    <>
      <SaveNotice error={incident.status === 'under_review' ? null : review.error} onRetry={startReview} />
      <Columns>
        {actionsByStatus[incident.status].map((action) => (
          <Button key={action.label} variant="outlined" disabled={!isOnline} {...action} />
        ))}
      </Columns>
    </>
  );
}
