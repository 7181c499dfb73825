import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, pressButton } from './renderApp';

const PICKER_INPUT_LABELS = { date: 'Date (YYYY-MM-DD)', time: 'Time (HH:MM)' };

export function enterText(label, text) {
  return flushUpdates(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function pressRadio(name) {
  return flushUpdates(() => fireEvent.press(screen.getByRole('radio', { name })));
}

export function pressCheckbox(name) {
  return flushUpdates(() => fireEvent.press(screen.getByRole('checkbox', { name })));
}

/** Chooses `optionName` in the sheet of the SelectField or PersonField named `label`. */
export async function selectOption(label, optionName) {
  await pressButton(new RegExp(`^${label}, `));
  await pressRadio(optionName);
}

async function pickValue(mode, label, value) {
  await pressButton(new RegExp(`^${label}, `));
  fireEvent.changeText(screen.getByLabelText(PICKER_INPUT_LABELS[mode]), value);
  await pressButton('OK');
}

export function pickDate(label, localDate) {
  return pickValue('date', label, localDate);
}

export function pickTime(label, localTime) {
  return pickValue('time', label, localTime);
}
