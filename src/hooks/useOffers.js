import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { acceptOffer, declineOffer, listOffers } from '../services/api/offers';
import { isOfferOpen } from '../utils/offerRows';
import { useApiMutation } from './useApiMutation';

export const OFFERS_KEY = ['offers'];

export function useOffers() {
  const { httpClient } = useServices();
  return useQuery({ queryKey: OFFERS_KEY, queryFn: () => listOffers(httpClient), meta: { persist: true } });
}

/** Returns the open offers, soonest first. */
export function useOpenOffers() {
  return useOffers().data?.filter(isOfferOpen) ?? [];
}

export function useOpenOfferCount() {
  return useOpenOffers().length;
}

/** `mutate('accept')` or `mutate('decline')` answers the offer. */
export function useOfferResponse(offerId, { onSuccess }) {
  const queryClient = useQueryClient();

  function setOutcome(outcome) {
    queryClient.setQueryData(OFFERS_KEY, (offers) =>
      offers?.map((offer) => (offer.id === offerId ? { ...offer, outcome } : offer)),
    );
  }

  function sendResponse(httpClient, response) {
    return response === 'accept' ? acceptOffer(httpClient, offerId) : declineOffer(httpClient, offerId);
  }

  return useApiMutation(sendResponse, {
    changeType: 'shift',
    onSuccess(_data, response) {
      setOutcome(response === 'accept' ? 'assigned' : 'declined');
      onSuccess(response);
    },
    onError(error) {
      if (error.code === 'already_covered') {
        setOutcome('already_covered');
      }
    },
  });
}
