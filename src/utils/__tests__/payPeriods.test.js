import { getPayPeriods } from '../payPeriods';

test.each(['2027-01-04', '2027-01-10'])('the periods of %s run from Monday to Sunday', (today) => {
  expect(getPayPeriods(today)).toMatchObject({
    thisWeek: { from: '2027-01-04', to: '2027-01-10' },
    lastWeek: { from: '2026-12-28', to: '2027-01-03' },
    thisFortnight: { from: '2027-01-04', to: '2027-01-17' },
    lastFortnight: { from: '2026-12-21', to: '2027-01-03' },
  });
});
