import { Platform } from 'react-native';

import { AndroidPickerDialog } from './AndroidPickerDialog';
import { IosPickerDialog } from './IosPickerDialog';

/**
 * Mount the dialog to open it, and unmount it in both callbacks.
 * @typedef {object} PickerDialogProps
 * @property {'date' | 'time'} mode
 * @property {string} title
 * @property {string} value A wall-clock value with no time zone: `YYYY-MM-DD` or `HH:mm`.
 * @property {string} [minimumDate] `YYYY-MM-DD`, inclusive.
 * @property {string} [maximumDate] `YYYY-MM-DD`, inclusive.
 * @property {(value: string) => void} onConfirm
 * @property {() => void} onDismiss
 */

export const dateTimePicker = {
  PickerDialog: Platform.OS === 'android' ? AndroidPickerDialog : IosPickerDialog,
};
