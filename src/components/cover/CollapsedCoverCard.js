import { StyleSheet, View } from 'react-native';

import { Card, Icon, Row, Tag, Text } from '..';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatShiftTimes } from '../../utils/dateTimeFormat';
import { isStartingSoon, StartsInTag } from './StartsInTag';

export function CollapsedCoverCard({ shift, now, onExpand }) {
  const timeZone = useTimeZone();

  return (
    <Card aria-expanded={false} onPress={onExpand}>
      <Row>
        <View style={styles.summary}>
          <Text variant="cardTitle">{shift.participantName}</Text>
          <Text tone="secondary" tabular>
            {formatShiftTimes(shift, now, timeZone)}
          </Text>
        </View>
        <Icon name="chevron-down" size={24} />
      </Row>
      <Row wrap>
        {isStartingSoon(shift.start, now) && (
          <StartsInTag start={shift.start} now={now} urgentTone="danger" />
        )}
        <OfferCountTags shift={shift} />
      </Row>
    </Card>
  );
}

function OfferCountTags({ shift: { pendingOfferCount, declinedOfferCount } }) {
  if (pendingOfferCount > 0) {
    return (
      <>
        <Tag tone="info" icon="send-outline" label={`${pendingOfferCount} waiting`} />
        {declinedOfferCount > 0 && <Tag label={`${declinedOfferCount} declined`} />}
      </>
    );
  }
  if (declinedOfferCount > 0) {
    return <Tag tone="danger" icon="account-cancel-outline" label="Everyone declined" />;
  }
  return <Tag tone="warning" icon="account-question" label="Not offered yet" />;
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
