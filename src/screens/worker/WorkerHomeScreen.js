import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { Card, EmptyState, QueryState, Screen } from '../../components';
import { NotificationPermissionCard } from '../../components/alerts/NotificationPermissionCard';
import { OpenOffersCard } from '../../components/cover/OpenOffersCard';
import { UnsentIncidentCard } from '../../components/incidents/UnsentIncidentCard';
import { QueueNotices } from '../../components/offline/QueueNotices';
import { FeaturedShift } from '../../components/workerShifts/FeaturedShift';
import { FinishedShiftCard } from '../../components/workerShifts/FinishedShiftCard';
import { Greeting } from '../../components/workerShifts/Greeting';
import { HomeSkeleton } from '../../components/workerShifts/HomeSkeleton';
import { MissingClockEventNotice } from '../../components/workerShifts/MissingClockEventNotice';
import { UpcomingShifts } from '../../components/workerShifts/UpcomingShifts';
import { WeekStrip } from '../../components/workerShifts/WeekStrip';
import { SPACING } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefreshScreen } from '../../hooks/useRefreshScreen';
import { useTimeZone } from '../../hooks/useTimeZone';
import { useWorkerRoster, useWorkerRosterQuery } from '../../hooks/useWorkerRoster';
import { getAvailableClockKind } from '../../utils/clockState';
import { groupHomeShifts } from '../../utils/homeShifts';

export function WorkerHomeScreen() {
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const refreshScreen = useRefreshScreen();
  const query = useWorkerRosterQuery();

  return (
    <Screen header={null} onRefresh={refreshScreen} contentStyle={styles.content}>
      {/* The offline banner takes the greeting's space, so the clock button stays on a small screen. */}
      {isOnline && <Greeting now={now} />}
      <QueueNotices now={now} updatedAt={query.dataUpdatedAt} />
      {!query.data && <UnsentIncidentCard />}
      <QueryState query={query} skeleton={<HomeSkeleton />} hasOfflineBanner>
        {() => <HomeSections now={now} />}
      </QueryState>
    </Screen>
  );
}

function HomeSections({ now }) {
  const { shifts } = useWorkerRoster();
  const deferredShifts = useDeferredValue(shifts);
  const timeZone = useTimeZone();
  const { featuredShift, otherClockableShifts, finishedShift, unclosedShifts, upcomingShifts } =
    groupHomeShifts(shifts, now, timeZone);
  const followUpCards = (
    <>
      <UnsentIncidentCard />
      {finishedShift && <FinishedShiftCard shift={finishedShift} />}
    </>
  );
  // These cards must not push an enabled clock button off a small screen.
  const isClockButtonEnabled = Boolean(featuredShift && getAvailableClockKind(featuredShift, now));

  return (
    <>
      {!isClockButtonEnabled && followUpCards}
      {featuredShift ? (
        <FeaturedShift shift={featuredShift} otherShifts={otherClockableShifts} now={now} />
      ) : (
        <Card featured>
          <EmptyState
            compact={shifts.length > 0}
            icon="calendar-blank-outline"
            title={shifts.length > 0 ? 'No more shifts rostered yet' : 'No shifts rostered yet'}
            message="You’ll get an alert when your coordinator rosters you on."
          />
        </Card>
      )}
      {isClockButtonEnabled && followUpCards}
      {unclosedShifts.map((shift) => (
        <MissingClockEventNotice key={shift.id} shift={shift} />
      ))}
      <WeekStrip shifts={deferredShifts} now={now} />
      <OpenOffersCard />
      <NotificationPermissionCard />
      {(featuredShift || upcomingShifts.length > 0) && <UpcomingShifts shifts={upcomingShifts} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
});
