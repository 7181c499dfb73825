import { TouchableRipple, useTheme } from 'react-native-paper';

/** A pressable area whose press feedback is clipped to its corners. Takes Pressable's props. */
export function Touchable({ role = 'button', children, ...pressableProps }) {
  const { colors } = useTheme();
  // Before Android 9, Paper draws a borderless ripple as the background, where it is not clipped.
  const androidRipple = { color: colors.ripple, foreground: true };

  return (
    <TouchableRipple
      borderless
      background={androidRipple}
      underlayColor={colors.ripple}
      role={role}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
