import { StyleSheet, View } from 'react-native';

import { Avatar, Row } from '..';
import { SPACING } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { FeaturedName } from './FeaturedName';

/** The avatar and name at the top of a featured Card. `children` go below the name. */
export function PersonHeading({ name, children }) {
  const isLargeText = useIsLargeText();

  return (
    <Row gap="md">
      {!isLargeText && <Avatar name={name} size={48} />}
      <View style={styles.text}>
        <FeaturedName name={name} />
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: SPACING.xs },
});
