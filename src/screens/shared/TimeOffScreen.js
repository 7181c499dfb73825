import { useState } from 'react';

import { Button, EmptyState, QueryList, Screen, Text, useSnackbar } from '../../components';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { RemoveTimeOffDialog } from '../../components/timeOff/RemoveTimeOffDialog';
import { TimeOffCard } from '../../components/timeOff/TimeOffCard';
import { TimeOffSheet } from '../../components/timeOff/TimeOffSheet';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useTimeOff } from '../../hooks/useTimeOff';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useUser } from '../../hooks/useUsers';
import { getLocalDate } from '../../utils/dateTime';
import { formatCount } from '../../utils/text';

/** A worker's own time off. A coordinator sees that of the `workerId` param, or of every worker without it. */
export function TimeOffScreen({ navigation, route }) {
  const { user } = useSession();
  const isWorker = user.role === 'worker';
  const workerId = isWorker ? user.id : route.params?.workerId;
  const query = useTimeOff(workerId);
  const { data: selectedWorker } = useUser(isWorker ? undefined : workerId);
  const today = getLocalDate(useCurrentTime(), useTimeZone());
  const isOnline = useIsOnline();
  const [isAdding, setIsAdding] = useState(false);
  const [timeOffToRemove, setTimeOffToRemove] = useState(null);
  const showSnackbar = useSnackbar();

  function handleSaved({ shiftCount }) {
    setIsAdding(false);
    if (shiftCount === 0) {
      showSnackbar('Time off saved');
      return;
    }
    const coverAction = {
      label: 'Find cover',
      onPress: () => navigation.navigate('Tabs', { screen: 'Cover' }, { pop: true }),
    };
    showSnackbar(
      `Time off saved. ${formatCount(shiftCount, 'shift needs', 'shifts need')} cover.`,
      isWorker ? undefined : coverAction,
    );
  }

  return (
    <Screen
      title="Time off"
      scrollable={false}
      toolbar={
        selectedWorker && (
          <Text tone="secondary" centered>
            {selectedWorker.name}
          </Text>
        )
      }
      footer={
        <Button icon="plus" label="Add time off" disabled={!isOnline} onPress={() => setIsAdding(true)} />
      }
    >
      <QueryList
        hasOfflineBanner
        query={query}
        items={query.data}
        header={
          <OfflineBanner message="Reconnect to add or remove time off." updatedAt={query.dataUpdatedAt} />
        }
        renderItem={({ item }) => (
          <TimeOffCard
            timeOff={item}
            today={today}
            showsWorker={!workerId}
            canRemove={isOnline}
            onRemove={() => setTimeOffToRemove(item)}
          />
        )}
        empty={
          <EmptyState
            icon="calendar-remove-outline"
            title="No time off coming up"
            message={
              isWorker
                ? 'You won’t be rostered or offered shifts on the days you add here.'
                : 'Workers aren’t rostered or offered shifts on their days off.'
            }
          />
        }
      />
      {isAdding && (
        <TimeOffSheet
          workerId={workerId}
          today={today}
          onSaved={handleSaved}
          onDismiss={() => setIsAdding(false)}
        />
      )}
      {timeOffToRemove && (
        <RemoveTimeOffDialog timeOff={timeOffToRemove} onDismiss={() => setTimeOffToRemove(null)} />
      )}
    </Screen>
  );
}
