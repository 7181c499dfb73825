import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card, IconRow, Notice, Row, Text } from '..';
import { OFFER_OUTCOME_DISPLAY } from '../../constants/labels/cover';
import { SIZE, SPACING } from '../../constants/theme';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate, getMinutesBetween } from '../../utils/dateTime';
import {
  formatClockChange,
  formatDuration,
  formatHours,
  formatRelativeDate,
  formatTimeRange,
} from '../../utils/dateTimeFormat';
import { isOfferOpen } from '../../utils/offerRows';
import { OfferActions } from './OfferActions';
import { StartsInTag } from './StartsInTag';

function formatWorkload(offer) {
  const minutes = getMinutesBetween(offer.start, offer.end);
  const canAccept = isOfferOpen(offer) && offer.reasons.length === 0;
  return canAccept
    ? `${formatDuration(minutes)} · takes your week to ${formatHours(offer.weekMinutes + minutes)}`
    : formatDuration(minutes);
}

export function OfferCard({ offer, now }) {
  const timeZone = useTimeZone();
  const clockChange = formatClockChange(offer, timeZone);

  return (
    <Card style={styles.card}>
      <Row spread wrap>
        <View accessible role="heading" aria-level={2}>
          <Text tone="secondary">
            {formatRelativeDate(getLocalDate(offer.start, timeZone), getLocalDate(now, timeZone), 'long')}
          </Text>
          <Text variant="featured" tone="primary" tabular>
            {formatTimeRange(offer.start, offer.end, timeZone)}
          </Text>
        </View>
        <StartsInTag start={offer.start} now={now} urgentTone="warning" />
      </Row>
      <View style={styles.facts}>
        <IconRow icon="account-heart-outline">
          {[offer.participantFirstName, offer.suburb].filter(Boolean).join(' · ')}
        </IconRow>
        <IconRow icon="timer-sand">{formatWorkload(offer)}</IconRow>
        {clockChange && <IconRow icon="sun-clock-outline">{clockChange}</IconRow>}
      </View>
      {isOfferOpen(offer) ? (
        <OfferActions key={offer.id} offer={offer} now={now} />
      ) : (
        <OutcomeNotice offer={offer} />
      )}
    </Card>
  );
}

function OutcomeNotice({ offer: { outcome, shiftId } }) {
  const navigation = useNavigation();
  const { title, icon, tone } = OFFER_OUTCOME_DISPLAY[outcome];
  const viewAction = { label: 'View shift', onPress: () => navigation.navigate('ShiftDetail', { shiftId }) };

  return (
    <Notice
      announce
      title={title}
      icon={icon}
      tone={tone}
      action={outcome === 'assigned' && viewAction}
      style={styles.outcome}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  facts: { gap: SPACING.xs },
  outcome: { minHeight: SIZE.button },
});
