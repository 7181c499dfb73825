import { useWindowDimensions } from 'react-native';

import { SPACING } from '../constants/theme';

// Seven 44-wide cells with their gaps and the card's padding.
const MIN_CARD_WIDTH = 336;

export const CELL_HEIGHT = 56;

/**
 * Returns the screen margin and the style of a seven-column strip. The day header and the rows share them,
 * so that their columns align. A narrow screen gives up its spacing to keep each cell 44 wide.
 */
export function useRosterLayout() {
  const availableMargin = (useWindowDimensions().width - MIN_CARD_WIDTH) / 2;
  const isNarrow = availableMargin < 2;
  return {
    screenMargin: isNarrow ? 2 : Math.min(availableMargin, SPACING.lg),
    stripStyle: { flexDirection: 'row', gap: isNarrow ? 1 : 3, paddingHorizontal: isNarrow ? 1 : 5 },
  };
}
