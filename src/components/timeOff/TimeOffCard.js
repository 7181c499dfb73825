import { Avatar, Card, IconButton, ListRow, Tag } from '..';
import { getDaysBetween } from '../../utils/dateTimeCalendar';
import { formatDateRange } from '../../utils/dateTimeFormat';
import { formatCount } from '../../utils/text';

/** `showsWorker` leads with the worker's name, for a list of several workers. */
export function TimeOffCard({
  timeOff: { workerName, from, to, note },
  today,
  showsWorker,
  canRemove,
  onRemove,
}) {
  const dates = formatDateRange(from, to);
  const dayCount = formatCount(getDaysBetween(from, to) + 1, 'day');

  return (
    <Card padded={false}>
      <ListRow
        leading={
          showsWorker ? <Avatar name={workerName} /> : <Avatar icon="calendar-remove-outline" tone="info" />
        }
        title={showsWorker ? workerName : dates}
        subtitle={[showsWorker && dates, dayCount, note].filter(Boolean).join(' · ')}
        trailing={
          <IconButton
            icon="trash-can-outline"
            tone="secondary"
            label={`Remove time off, ${showsWorker ? `${workerName}, ${dates}` : dates}`}
            disabled={!canRemove}
            onPress={onRemove}
          />
        }
      >
        {from <= today && <Tag tone="warning" icon="calendar-today" label="Off today" />}
      </ListRow>
    </Card>
  );
}
