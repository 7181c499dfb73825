import { useEffect, useState } from 'react';

import { EmptyState, ListRow } from '../../src/components';
import { useServices } from '../../src/contexts/ServicesContext';

/** Lists what the fake PushGateway was sent. Pressing a row acts as a tap on that notification. */
export function SentPushList({ onTap }) {
  const { pushGateway } = useServices();
  const [sentAlerts, setSentAlerts] = useState(() => [...pushGateway.sentAlerts].reverse());

  useEffect(
    () => pushGateway.onReceive(() => setSentAlerts([...pushGateway.sentAlerts].reverse())),
    [pushGateway],
  );

  function tapNotification(userId, alert) {
    onTap();
    pushGateway.emitEvent({ type: 'tapped', userId, alert });
  }

  if (sentAlerts.length === 0) {
    return (
      <EmptyState
        compact
        icon="bell-outline"
        title="No notifications yet"
        message="An alert that arrives while the app is open appears here."
      />
    );
  }
  return sentAlerts.map(({ userId, alert }) => (
    <ListRow
      key={alert.id}
      padded={false}
      icon="bell-ring-outline"
      title={alert.title}
      subtitle={alert.body}
      onPress={() => tapNotification(userId, alert)}
    />
  ));
}
