import {
  zOfferListResponse,
  zOfferResponse,
  zReceivedOfferListResponse,
  zShiftDetailResponse,
} from './generated/schemas';
import { sendRequest } from './httpClient';

/** Offers the shift to every available worker, and returns the new offers. */
export async function sendOffers(httpClient, shiftId) {
  const url = `/shifts/${shiftId}/offers`;
  const { items } = await sendRequest(httpClient, { method: 'POST', url, schema: zOfferListResponse });
  return items;
}

export async function listOffers(httpClient) {
  const { items } = await sendRequest(httpClient, {
    method: 'GET',
    url: '/offers',
    schema: zReceivedOfferListResponse,
  });
  return items;
}

export function acceptOffer(httpClient, offerId) {
  const url = `/offers/${offerId}/accept`;
  return sendRequest(httpClient, { method: 'POST', url, schema: zShiftDetailResponse });
}

export function declineOffer(httpClient, offerId) {
  const url = `/offers/${offerId}/decline`;
  return sendRequest(httpClient, { method: 'POST', url, schema: zOfferResponse });
}
