import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { acceptOffer, declineOffer, listOffers } from '../services/api/offers';
import { isOfferOpen } from '../utils/offerRows';
import { shiftKeys } from './useShifts';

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
  const { httpClient } = useServices();
  const queryClient = useQueryClient();

  function setOutcome(outcome) {
    queryClient.setQueryData(OFFERS_KEY, (offers) =>
      offers?.map((offer) => (offer.id === offerId ? { ...offer, outcome } : offer)),
    );
  }

  return useMutation({
    mutationFn: (response) =>
      response === 'accept' ? acceptOffer(httpClient, offerId) : declineOffer(httpClient, offerId),
    onSuccess(_data, response) {
      setOutcome(response === 'accept' ? 'assigned' : 'declined');
      onSuccess(response);
    },
    onError(error) {
      if (error.code === 'already_covered') {
        setOutcome('already_covered');
      }
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey: OFFERS_KEY });
      queryClient.invalidateQueries({ queryKey: shiftKeys.all });
    },
  });
}
