import { getLocalDate } from './dateTime';

/** Returns list rows for `alerts`, which are newest first, with a `day` row before each local date. */
export function buildAlertRows(alerts, timeZone) {
  const rows = [];
  for (const alert of alerts) {
    const date = getLocalDate(alert.createdAt, timeZone);
    if (date !== rows.at(-1)?.date) {
      rows.push({ type: 'day', id: date, date });
    }
    rows.push({ type: 'alert', id: alert.id, date, alert });
  }
  return rows;
}
