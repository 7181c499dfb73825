import { toInstant } from '../../../jest/fixtures';
import { buildHistoryItems } from '../shiftHistory';

function buildItems(...eventFields) {
  const events = eventFields.map((fields) => ({
    actorName: 'Hannah Brooks',
    createdAt: toInstant('2027-03-09 17:15'),
    changedFields: [],
    ...fields,
  }));
  return buildHistoryItems(events, toInstant('2027-03-10 08:00'), 'Australia/Sydney');
}

test('a reassignment names both workers, who made it and when', () => {
  const [item] = buildItems({ action: 'assign', previousWorkerName: 'Mia Rossi', workerName: 'Noah Patel' });

  expect(item).toMatchObject({
    title: 'Reassigned from Mia Rossi to Noah Patel',
    caption: 'Hannah Brooks · yesterday 17:15',
  });
});

test('an edit lists what changed', () => {
  const [item] = buildItems({
    action: 'edit',
    changedFields: ['end', 'notes'],
    end: toInstant('2027-03-15 14:00'),
  });

  expect(item.body).toBe('New end 15 Mar 14:00, notes');
});

test('a correction has its times and reason', () => {
  const times = { start: toInstant('2027-03-08 22:00'), end: toInstant('2027-03-09 06:00') };

  const [item] = buildItems({ action: 'correct_times', reason: 'Flat battery', ...times });

  expect(item.body).toBe('Mon 8 Mar, 22:00 – 06:00 next day\n“Flat battery”');
});

test('approvals name their worker when the shift has two', () => {
  const items = buildItems(
    { action: 'approve', workerName: 'Mia Rossi' },
    { action: 'approve', workerName: 'Noah Patel' },
  );

  expect(items.map((item) => item.title)).toEqual([
    'Hours approved (Mia Rossi)',
    'Hours approved (Noah Patel)',
  ]);
});

test('an unknown action is shown as a change', () => {
  expect(buildItems({ action: 'split' })[0].title).toBe('Changed');
});
