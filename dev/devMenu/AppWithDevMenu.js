import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { DevMenuBar } from './DevMenuBar';
import { DevMenuSheet } from './DevMenuSheet';

/** Lays the bar out below the app, so that it covers no control and does not offset keyboard avoidance. */
export function AppWithDevMenu({ services }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <SafeAreaProvider>
      <View style={styles.app}>
        <App services={services}>
          <DevMenuSheet visible={isMenuOpen} onDismiss={() => setIsMenuOpen(false)} />
        </App>
      </View>
      <DevMenuBar
        faultStore={services.faultStore}
        isMenuOpen={isMenuOpen}
        onPress={() => setIsMenuOpen(!isMenuOpen)}
      />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
});
