import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { RADIUS, SIZE, SPACING } from '../constants/theme';

// iOS has no tab trait, so VoiceOver would read the tab role as plain text.
export const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

/** The bottom tab bar. `tabs` holds the definition of each route in `state`, in the same order. */
export function TabBar({ tabs, state, navigation, insets }) {
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" aria-label="Main" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={tabs[index]}
          isSelected={index === state.index}
          routeKey={route.key}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const TabButton = memo(function TabButton({ tab, isSelected, routeKey, navigation }) {
  const { name, icon, useBadgeCount = () => 0 } = tab;
  const badgeCount = useBadgeCount();
  const tone = isSelected ? 'primary' : 'secondary';

  function openTab() {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={badgeCount ? `${name}, ${badgeCount} to check` : name}
      // Five fully scaled labels do not fit. As in a system tab bar, a long press magnifies one on iOS.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={openTab}
      style={styles.button}
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
        <Badge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        tone={tone}
        centered
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {name}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  // Equal minimum widths space the tabs evenly, yet let the longest label fit on a 320 dp screen.
  label: { minWidth: 52 },
  badge: { position: 'absolute', top: -SPACING.xs, right: -SPACING.md },
});
