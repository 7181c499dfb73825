import { useNavigation } from '@react-navigation/native';

import { formatDuration } from '../../utils/dateTimeFormat';
import { formatCount } from '../../utils/text';
import { Card, ListRow } from '..';

export function CancellationsLink({ filter, totals }) {
  const navigation = useNavigation();

  return (
    <Card padded={false}>
      <ListRow
        icon="calendar-remove-outline"
        title={formatCount(totals.cancellationCount, 'short-notice cancellation')}
        subtitle={`${formatDuration(totals.cancellationMinutes)} rostered, not in the totals`}
        onPress={() => navigation.navigate('Cancellations', filter)}
      />
    </Card>
  );
}
