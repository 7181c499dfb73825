import { View } from 'react-native';

import { Divider, ListRow, Sheet } from '..';
import { KEPT_SHIFTS_HINT, SERIES_SCOPE_LABELS } from '../../constants/labels/shiftEditor';

/** Asks which shifts of a series a change applies to. `onSelect` receives 'single' or 'following'. */
export function SeriesScopeSheet({ onSelect, ...sheetProps }) {
  return (
    <Sheet title="Change which shifts?" {...sheetProps}>
      <View>
        <ListRow
          padded={false}
          icon="calendar"
          title={SERIES_SCOPE_LABELS.single}
          subtitle="The other repeats stay as they are."
          onPress={() => onSelect('single')}
        />
        <Divider />
        <ListRow
          padded={false}
          icon="calendar-sync"
          title={SERIES_SCOPE_LABELS.following}
          subtitle={KEPT_SHIFTS_HINT}
          onPress={() => onSelect('following')}
        />
      </View>
    </Sheet>
  );
}
