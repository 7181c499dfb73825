import { Button, Columns, Notice, SaveNotice, useSnackbar } from '..';
import { INELIGIBILITY_ICONS } from '../../constants/labels/cover';
import { useServices } from '../../contexts/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOfferResponse } from '../../hooks/useOffers';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatShiftTimes } from '../../utils/dateTimeFormat';
import { describeOwnIneligibility } from '../../utils/eligibilityText';

/** Decline and Accept for an open offer, with the reason when the worker cannot accept it. */
export function OfferActions({ offer, now }) {
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const timeZone = useTimeZone();
  const showSnackbar = useSnackbar();
  const {
    mutate: sendResponse,
    variables: lastResponse,
    isPending,
    error,
  } = useOfferResponse(offer.id, {
    onSuccess(response) {
      if (response === 'accept') {
        haptics.playSuccess();
        showSnackbar('Added to your roster');
      }
    },
  });
  const [reason] = offer.reasons;
  const times = formatShiftTimes(offer, now, timeZone);

  return (
    <>
      {reason && (
        <Notice
          tone="warning"
          icon={INELIGIBILITY_ICONS[reason.code]}
          {...describeOwnIneligibility(reason, timeZone)}
        />
      )}
      {error && error.code !== reason?.code && (
        <SaveNotice
          error={error}
          errorTitle={lastResponse === 'accept' ? 'Not accepted' : 'Not declined'}
          onRetry={() => sendResponse(lastResponse)}
        />
      )}
      <Columns>
        <Button
          variant="outlined"
          label="Decline"
          aria-label={`Decline ${times}`}
          loading={isPending && lastResponse === 'decline'}
          disabled={!isOnline || (isPending && lastResponse === 'accept')}
          onPress={() => sendResponse('decline')}
        />
        <Button
          icon="check"
          label="Accept"
          aria-label={`Accept ${times}`}
          loading={isPending && lastResponse === 'accept'}
          disabled={!isOnline || Boolean(reason) || (isPending && lastResponse === 'decline')}
          onPress={() => sendResponse('accept')}
        />
      </Columns>
    </>
  );
}
