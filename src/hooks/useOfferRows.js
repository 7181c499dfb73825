import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { buildOfferRows, isOfferOpen } from '../utils/offerRows';

/**
 * Returns the rows of the offers list. An offer that closes keeps its card while the screen has focus.
 * Otherwise the next offer's Accept button would move under a finger that is about to press.
 */
export function useOfferRows(offers = []) {
  const isFocused = useIsFocused();
  const [cardIds, setCardIds] = useState([]);
  const newIds = offers
    .filter((offer) => isOfferOpen(offer) && !cardIds.includes(offer.id))
    .map(({ id }) => id);

  if (isFocused && newIds.length > 0) {
    setCardIds([...cardIds, ...newIds]);
  }
  if (!isFocused && cardIds.length > 0) {
    setCardIds([]);
  }
  return buildOfferRows(offers, cardIds);
}
