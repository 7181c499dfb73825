import { parseSafetyAlerts } from '../safetyAlerts';

test('makes one alert of each line, titled by the text before its colon', () => {
  expect(parseSafetyAlerts('Peanut allergy: EpiPen is in the top drawer.\n\nFalls risk')).toEqual([
    { title: 'Peanut allergy', message: 'EpiPen is in the top drawer.' },
    { title: 'Falls risk' },
  ]);
});

test('does not split a line at the colon of a time', () => {
  expect(parseSafetyAlerts('Insulin at 12:30 every day')).toEqual([{ title: 'Insulin at 12:30 every day' }]);
});
