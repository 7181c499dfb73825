import { StyleSheet, View } from 'react-native';

import { Text } from '..';
import { SPACING } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate, getLocalTime } from '../../utils/dateTime';
import { formatDate } from '../../utils/dateTimeFormat';
import { getFirstName } from '../../utils/names';

function getSalutation(localTime) {
  if (localTime < '12:00') {
    return 'Good morning';
  }
  return localTime < '17:00' ? 'Good afternoon' : 'Good evening';
}

export function Greeting({ now }) {
  const timeZone = useTimeZone();
  const firstName = getFirstName(useSession().user.name);

  return (
    <View style={styles.greeting}>
      <Text tone="secondary">{formatDate(getLocalDate(now, timeZone), 'long')}</Text>
      <Text role="heading" variant="keyNumber" maxFontSizeMultiplier={1.5}>
        {`${getSalutation(getLocalTime(now, timeZone))}, ${firstName}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { paddingTop: SPACING.xs },
});
