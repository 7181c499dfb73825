import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Card, ListRow } from '..';
import { SPACING } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useOpenOffers } from '../../hooks/useOffers';
import { useTimeZone } from '../../hooks/useTimeZone';
import { formatShiftTimes } from '../../utils/dateTimeFormat';
import { formatCount } from '../../utils/text';

/** Summarises the worker's open offers and opens the Offers tab. It renders nothing without any. */
export function OpenOffersCard() {
  const navigation = useNavigation();
  const offers = useOpenOffers();
  const now = useCurrentTime();
  const timeZone = useTimeZone();
  if (offers.length === 0) {
    return null;
  }

  const times = formatShiftTimes(offers[0], now, timeZone);
  return (
    <Card padded={false}>
      <ListRow
        title={formatCount(offers.length, 'open cover offer')}
        subtitle={offers.length > 1 ? `Soonest: ${times}` : times}
        leading={
          <View>
            <Avatar icon="inbox-outline" tone="warning" />
            <Badge count={offers.length} style={styles.badge} />
          </View>
        }
        onPress={() => navigation.navigate('Offers')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -SPACING.xs, right: -SPACING.xs },
});
