import {
  zOfferListResponse,
  zOfferResponse,
  zReceivedOfferListResponse,
  zShiftDetailResponse,
} from './generated/schemas';
import { requestItems, sendRequest } from './httpClient';

/** Offers the shift to every available worker, and returns the new offers. */
export function sendOffers(httpClient, shiftId) {
  return requestItems(httpClient, {
    method: 'POST',
    url: `/shifts/${shiftId}/offers`,
    schema: zOfferListResponse,
  });
}

export function listOffers(httpClient) {
  return requestItems(httpClient, {
    method: 'GET',
    url: '/offers',
    schema: zReceivedOfferListResponse,
  });
}

export function acceptOffer(httpClient, offerId) {
  return sendRequest(httpClient, {
    method: 'POST',
    url: `/offers/${offerId}/accept`,
    schema: zShiftDetailResponse,
  });
}

export function declineOffer(httpClient, offerId) {
  return sendRequest(httpClient, {
    method: 'POST',
    url: `/offers/${offerId}/decline`,
    schema: zOfferResponse,
  });
}
