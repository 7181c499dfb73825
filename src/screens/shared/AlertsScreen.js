import { useMemo } from 'react';

import { EmptyState, QueryList, Screen, SectionTitle } from '../../components';
import { AlertCard } from '../../components/alerts/AlertCard';
import { NotificationsOffNotice } from '../../components/alerts/NotificationsOffNotice';
import { UnreadAlertsToolbar } from '../../components/alerts/UnreadAlertsToolbar';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { useAlertFeed, useUnreadAlertCount } from '../../hooks/useAlerts';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useOpenAlert } from '../../hooks/useOpenAlert';
import { useSession } from '../../hooks/useSession';
import { useTimeZone } from '../../hooks/useTimeZone';
import { buildAlertRows } from '../../utils/alertRows';
import { getLocalDate } from '../../utils/dateTime';
import { formatRelativeDate } from '../../utils/dateTimeFormat';

const EMPTY_STATE_BY_ROLE = {
  worker: {
    message: 'New shifts, roster changes and cover offers will appear here.',
    actionLabel: 'See my shifts',
    tabName: 'Home',
  },
  coordinator: {
    message: 'Sick calls, late clock-ins, missed shifts and incidents will appear here.',
    actionLabel: 'See the roster',
    tabName: 'Roster',
  },
};

export function AlertsScreen({ navigation }) {
  const query = useAlertFeed();
  const unreadCount = useUnreadAlertCount();
  const openAlert = useOpenAlert();
  const timeZone = useTimeZone();
  const today = getLocalDate(useCurrentTime(), timeZone);
  const rows = useMemo(() => buildAlertRows(query.data ?? [], timeZone), [query.data, timeZone]);
  const { message, actionLabel, tabName } = EMPTY_STATE_BY_ROLE[useSession().user.role];

  function renderRow({ item: { type, date, alert } }) {
    return type === 'day' ? (
      <SectionTitle title={formatRelativeDate(date, today)} />
    ) : (
      <AlertCard alert={alert} onPress={() => openAlert(alert)} />
    );
  }

  return (
    <Screen title="Alerts" scrollable={false}>
      <QueryList
        hasOfflineBanner
        query={query}
        items={rows}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        header={
          <>
            <OfflineBanner message="Reconnect to mark alerts as read." updatedAt={query.dataUpdatedAt} />
            <NotificationsOffNotice />
            {rows.length > 0 && <UnreadAlertsToolbar unreadCount={unreadCount} />}
          </>
        }
        empty={
          <EmptyState
            icon="bell-check-outline"
            title="No alerts yet"
            message={message}
            action={{
              label: actionLabel,
              onPress: () => navigation.navigate('Tabs', { screen: tabName }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
