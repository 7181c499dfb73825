import { toEpochMs } from './dateTime';

export function isOfferOpen({ outcome }) {
  return outcome === 'open';
}

function buildRows(type, offers) {
  return offers.map((offer) => ({ id: offer.id, type, offer }));
}

/**
 * Returns cards for the open offers and those in `cardIds`, soonest first.
 * The other offers follow under "Earlier", latest first.
 */
export function buildOfferRows(offers, cardIds) {
  const hasCard = (offer) => isOfferOpen(offer) || cardIds.includes(offer.id);
  const sortedOffers = [...offers].sort(
    (first, second) => toEpochMs(first.start) - toEpochMs(second.start) || first.id.localeCompare(second.id),
  );
  const cardRows = buildRows('card', sortedOffers.filter(hasCard));
  const earlierRows = buildRows('earlier', sortedOffers.filter((offer) => !hasCard(offer)).reverse());

  if (earlierRows.length === 0) {
    return cardRows;
  }
  const leadingRows = cardRows.length > 0 ? cardRows : [{ id: 'empty', type: 'empty' }];
  return [...leadingRows, { id: 'heading', type: 'heading' }, ...earlierRows];
}
