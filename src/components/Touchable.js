import { TouchableRipple } from 'react-native-paper';

/** A pressable area whose press feedback is clipped to its corners. Takes Pressable's props. */
export function Touchable({ role = 'button', children, ...pressableProps }) {
  return (
    <TouchableRipple borderless role={role} {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
