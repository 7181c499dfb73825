import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '..';
import { SPACING } from '../../constants/theme';

/** The icon, heading and explanation (`children`) at the top of a sign-in step. */
export function StepIntroduction({ icon, tone = 'info', title, children }) {
  return (
    <View style={styles.container}>
      <Avatar icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="keyNumber" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </Text>
      <Text variant="bodyLarge" tone="secondary">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingBottom: SPACING.md },
  title: { marginTop: SPACING.sm },
});
