import { Button, IconRow, Notice, SaveNotice, useSnackbar } from '..';
import { useSendOffers } from '../../hooks/useCover';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatNames } from '../../utils/coverText';
import { formatCount } from '../../utils/text';

/** Shows who is waiting and who declined, and offers the shift to the other available workers. */
export function OfferSection({ shift, candidates }) {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const {
    mutate: sendOffers,
    isPending,
    error,
  } = useSendOffers(shift, {
    onSuccess: (offers) =>
      showSnackbar(
        offers.length > 0 ? `Offered to ${formatCount(offers.length, 'worker')}` : 'Nobody else is available',
      ),
  });
  // A worker who has become ineligible keeps their pending offer but cannot accept it.
  const waitingWorkers = candidates.filter(
    ({ offerStatus, reasons }) => offerStatus === 'pending' && reasons.length === 0,
  );
  const declinedWorkers = candidates.filter(({ offerStatus }) => offerStatus === 'declined');
  const recipients = candidates.filter(({ isOfferable }) => isOfferable);
  const hasNewRecipient = recipients.some(({ offerStatus }) => offerStatus === null);

  return (
    <>
      <OfferResponses waitingWorkers={waitingWorkers} declinedWorkers={declinedWorkers} />
      {waitingWorkers.length === 0 && recipients.length === 0 && (
        <Notice
          tone="warning"
          title="Nobody is available"
          message="See all workers for the reasons, or open the shift to change its times."
        />
      )}
      <SaveNotice error={error} errorTitle="Offers not sent" onRetry={() => sendOffers()} />
      {recipients.length > 0 && (hasNewRecipient || waitingWorkers.length === 0) && (
        <Button
          icon="send-outline"
          variant={hasNewRecipient ? 'filled' : 'outlined'}
          label={`${hasNewRecipient ? 'Offer to available' : 'Offer again'} (${recipients.length})`}
          loading={isPending}
          disabled={!isOnline}
          onPress={() => sendOffers()}
        />
      )}
    </>
  );
}

function OfferResponses({ waitingWorkers, declinedWorkers }) {
  const declinedNames = formatNames(declinedWorkers);

  if (waitingWorkers.length > 0) {
    return (
      <>
        <Notice
          icon="send-outline"
          title={`Waiting for ${formatCount(waitingWorkers.length, 'worker')}`}
          message={formatNames(waitingWorkers)}
        />
        {declinedWorkers.length > 0 && (
          <IconRow icon="account-cancel-outline">{`Declined: ${declinedNames}`}</IconRow>
        )}
      </>
    );
  }
  if (declinedWorkers.length > 0) {
    return (
      <Notice tone="danger" icon="account-cancel-outline" title="Everyone declined" message={declinedNames} />
    );
  }
  return null;
}
