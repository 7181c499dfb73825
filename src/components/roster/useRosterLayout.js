import { useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/theme';

const NARROW_SCREEN_WIDTH = 360;

export const CELL_HEIGHT = 56;

/**
 * Returns the screen margin and the style of a seven-column strip. The day header and the rows share them,
 * so that their columns align. A narrow screen gives up its spacing to keep each cell 44 wide.
 */
export function useRosterLayout() {
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return {
    screenMargin: isNarrow ? 2 : SPACING.md,
    stripStyle: { flexDirection: 'row', gap: isNarrow ? 1 : 3, paddingHorizontal: isNarrow ? 1 : 5 },
  };
}
