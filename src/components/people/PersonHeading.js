import { StyleSheet, View } from 'react-native';

import { Avatar, Row, Text } from '..';
import { SPACING } from '../../constants/theme';

const MAX_FEATURED_NAME_LENGTH = 30;

/** The avatar and name at the top of a featured Card. `children` go below the name. */
export function PersonHeading({ name, children }) {
  return (
    <Row gap="md">
      <Avatar name={name} size={48} />
      <View style={styles.text}>
        <Text variant={name.length > MAX_FEATURED_NAME_LENGTH ? 'cardTitle' : 'featured'} tone="primary">
          {name}
        </Text>
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: SPACING.xs },
});
