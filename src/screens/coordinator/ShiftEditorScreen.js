import { useIsFocused } from '@react-navigation/native';

import { hasQueryData, LoadError, Screen, SkeletonCards } from '../../components';
import { NewShiftForm } from '../../components/shiftEditor/NewShiftForm';
import { SavedShiftForm } from '../../components/shiftEditor/SavedShiftForm';
import { useServices } from '../../contexts/ServicesContext';
import { useParticipants } from '../../hooks/useParticipants';
import { useShift } from '../../hooks/useShifts';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useUsers } from '../../hooks/useUsers';
import { getLocalDate } from '../../utils/dateTime';
import { buildDuplicateShiftValues, buildNewShiftValues } from '../../utils/shiftForm';

/**
 * Opens the route's `shiftId`, or a copy of it with `isDuplicate`. Without `shiftId` it starts a new shift
 * from the optional `date`, `workerId` and `participantId`. With `isFromRoster`, saving moves the roster
 * to the shift's date.
 */
export function ShiftEditorScreen({ navigation, route }) {
  const isFocused = useIsFocused();
  const timeZone = useTimeZone();
  const today = getLocalDate(useServices().clock.getCurrentTime(), timeZone);
  const { shiftId, isDuplicate, isFromRoster, date = today, workerId, participantId } = route.params ?? {};
  const shiftQuery = useShift(shiftId);
  const usersQuery = useUsers();
  const participantsQuery = useParticipants();

  const queries = shiftId ? [shiftQuery, usersQuery, participantsQuery] : [usersQuery, participantsQuery];
  // A deleted shift answers 404 during the closing transition, which must not flash an error.
  const isLoaded = (query) => (isFocused ? hasQueryData(query) : query.data !== undefined);
  const unloadedQuery = queries.find((query) => !isLoaded(query));
  if (unloadedQuery) {
    return (
      <Screen title="Shift">
        {unloadedQuery.isError ? (
          <LoadError query={unloadedQuery} />
        ) : (
          <SkeletonCards count={3} lineCount={4} />
        )}
      </Screen>
    );
  }

  function leaveEditor(savedDate) {
    if (isFromRoster) {
      navigation.popTo('Tabs', { screen: 'Roster', params: { date: savedDate } });
    } else {
      navigation.goBack();
    }
  }

  const people = { users: usersQuery.data, participants: participantsQuery.data };
  if (shiftId && !isDuplicate) {
    return (
      <SavedShiftForm
        shiftQuery={shiftQuery}
        onDuplicate={() => navigation.replace('ShiftEditor', { ...route.params, isDuplicate: true })}
        onSaved={leaveEditor}
        {...people}
      />
    );
  }

  const initialValues = isDuplicate
    ? buildDuplicateShiftValues(shiftQuery.data, { today, timeZone, ...people })
    : buildNewShiftValues({
        date,
        workerId,
        participant: people.participants.find(({ id }) => id === participantId),
      });
  return <NewShiftForm initialValues={initialValues} onSaved={leaveEditor} {...people} />;
}
