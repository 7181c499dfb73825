import { StyleSheet, View } from 'react-native';

import { Button, Text } from '..';
import { SPACING } from '../../constants/theme';

/** Stays at the bottom of its screen's column. */
export function CreateOrganisationPrompt({ onPress }) {
  return (
    <View style={styles.container}>
      <Text tone="secondary" centered>
        Setting up for a provider?
      </Text>
      <Button variant="text" label="Create organisation" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 2, alignItems: 'center', justifyContent: 'flex-end', paddingTop: SPACING.xs },
});
