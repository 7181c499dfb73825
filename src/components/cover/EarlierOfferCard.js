import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card, Row, Tag, Text } from '..';
import { OFFER_OUTCOME_DISPLAY } from '../../constants/labels/cover';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate } from '../../utils/dateTime';
import { formatDate, formatTimeRange } from '../../utils/dateTimeFormat';

export function EarlierOfferCard({ offer: { start, end, outcome, shiftId } }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { label, icon, tone } = OFFER_OUTCOME_DISPLAY[outcome];
  const openShift = () => navigation.navigate('ShiftDetail', { shiftId });

  return (
    <Card accessible onPress={outcome === 'assigned' ? openShift : undefined}>
      <Row spread wrap>
        <View>
          <Text variant="cardTitle">{formatDate(getLocalDate(start, timeZone))}</Text>
          <Text tone="secondary" tabular>
            {formatTimeRange(start, end, timeZone)}
          </Text>
        </View>
        <Tag label={label} icon={icon} tone={tone} />
      </Row>
    </Card>
  );
}
