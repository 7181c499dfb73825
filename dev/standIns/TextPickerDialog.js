import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HelperText, TextInput } from 'react-native-paper';
import { z } from 'zod';

import { PickerModal } from '../../src/services/device/dateTimePicker/PickerModal';

const INPUT_LABELS = { date: 'Date (YYYY-MM-DD)', time: 'Time (HH:MM)' };

function findValidationMessage({ mode, text, minimumDate, maximumDate }) {
  if (mode === 'time') {
    return /^([01]\d|2[0-3]):[0-5]\d$/.test(text) ? null : 'Enter a 24-hour time such as 09:30.';
  }
  if (!z.iso.date().safeParse(text).success) {
    return 'Enter a date such as 2027-03-08.';
  }
  if (minimumDate && text < minimumDate) {
    return `Enter ${minimumDate} or later.`;
  }
  if (maximumDate && text > maximumDate) {
    return `Enter ${maximumDate} or earlier.`;
  }
  return null;
}

/**
 * Replaces the native date and time pickers, which render nothing in a browser or under Jest.
 * @param {import('../../src/services/device/dateTimePicker').PickerDialogProps} props
 */
export function TextPickerDialog({ mode, title, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const [text, setText] = useState(value);
  const [validationMessage, setValidationMessage] = useState(null);

  function confirmText() {
    const message = findValidationMessage({ mode, text, minimumDate, maximumDate });
    if (message) {
      setValidationMessage(message);
    } else {
      onConfirm(text);
    }
  }

  return (
    <PickerModal title={title} onConfirm={confirmText} onDismiss={onDismiss}>
      <View style={styles.field}>
        <TextInput
          autoFocus
          selectTextOnFocus
          mode="outlined"
          label={INPUT_LABELS[mode]}
          aria-label={INPUT_LABELS[mode]}
          value={text}
          error={validationMessage !== null}
          onChangeText={setText}
          onSubmitEditing={confirmText}
        />
        {validationMessage && (
          <HelperText role="alert" type="error">
            {validationMessage}
          </HelperText>
        )}
      </View>
    </PickerModal>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 16, paddingBottom: 32 },
});
