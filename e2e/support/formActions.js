const PICKER_INPUT_LABELS = { date: 'Date (YYYY-MM-DD)', time: 'Time (HH:MM)' };

export function pressButton(page, name, { exact } = {}) {
  return page.getByRole('button', { name, exact }).click();
}

function openField(page, label) {
  return pressButton(page, new RegExp(`^${label}, `));
}

/** Chooses `optionName` in the sheet of the SelectField or PersonField named `label`. */
export async function selectOption(page, label, optionName) {
  await openField(page, label);
  await page.getByRole('radio', { name: optionName }).click();
}

async function pickValue(page, mode, label, value) {
  await openField(page, label);
  await page.getByLabel(PICKER_INPUT_LABELS[mode]).fill(value);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
}

export function pickDate(page, label, localDate) {
  return pickValue(page, 'date', label, localDate);
}

export function pickTime(page, label, localTime) {
  return pickValue(page, 'time', label, localTime);
}
