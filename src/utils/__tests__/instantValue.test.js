import { createInstantSchema, createInstantValue, resolveInstantValue } from '../instantValue';

const SYDNEY = 'Australia/Sydney';
const schema = createInstantSchema(() => '2028-01-01T00:00:00Z');

test('an unedited time in the repeated hour keeps its second occurrence', () => {
  expect(schema.parse(createInstantValue('2027-04-03T16:30:45Z', SYDNEY))).toBe('2027-04-03T16:30:00.000Z');
});

test('a time that daylight saving skips is refused with the reason', () => {
  const { error } = schema.safeParse(resolveInstantValue({ date: '2027-10-03', time: '02:30' }, SYDNEY));

  expect(error.issues).toMatchObject([
    { message: 'That time doesn’t exist, because the clocks go forward that night.' },
  ]);
});
