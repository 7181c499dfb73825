import { Fragment } from 'react';
import { View } from 'react-native';

import { Button, Divider, Sheet } from '..';
import { RosterShiftRow } from './RosterShiftRow';

/** Lists the shifts of a cell that holds several. */
export function RosterDaySheet({ row, dayIndex, dayLabel, view, now, onOpenShift, onAddShift, onDismiss }) {
  const addButton = (
    <Button variant="outlined" icon="plus" label="Add shift" onPress={() => onAddShift(row, dayIndex)} />
  );

  return (
    <Sheet
      visible
      title={dayLabel}
      subtitle={row.name}
      footer={row.isActive && addButton}
      onDismiss={onDismiss}
    >
      <View>
        {row.shiftsByDay[dayIndex].map((shift, index) => (
          <Fragment key={shift.id}>
            {index > 0 && <Divider />}
            <RosterShiftRow
              shift={shift}
              view={view}
              now={now}
              padded={false}
              onPress={() => onOpenShift(shift)}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
