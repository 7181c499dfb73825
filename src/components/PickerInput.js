import { StyleSheet } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../constants/theme';
import { FieldFrame, getAccessibilityHint } from './FieldFrame';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A button that looks like a field and opens a picker. Its accessible name is "label, text".
 * `required`, `error` and `hint` go to the frame.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.text] The chosen value.
 * @param {string} [props.placeholder]
 * @param {string} [props.icon]
 * @param {string} [props.trailingIcon]
 * @param {React.ReactNode} [props.accessory] A control at the end of the field, such as Clear.
 * @param {() => void} props.onPress
 */
export function PickerInput({
  label,
  text,
  placeholder = 'Choose',
  icon,
  trailingIcon,
  accessory,
  onPress,
  disabled,
  ...frameProps
}) {
  const shownText = text || placeholder;

  return (
    <FieldFrame label={label} disabled={disabled} {...frameProps}>
      <Row style={styles.row}>
        <Touchable
          aria-label={`${label}, ${shownText}`}
          accessibilityHint={getAccessibilityHint(frameProps)}
          onPress={onPress}
          disabled={disabled}
          style={styles.button}
        >
          {icon && <Icon name={icon} />}
          <Text variant="bodyLarge" tone={text && !disabled ? 'default' : 'secondary'} style={styles.text}>
            {shownText}
          </Text>
          {trailingIcon && !disabled && <Icon name={trailingIcon} size={22} />}
        </Touchable>
        {accessory}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.input,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.input,
  },
  text: { flex: 1, minWidth: 0 },
});
