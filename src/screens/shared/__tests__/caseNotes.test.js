import { screen } from '@testing-library/react-native';

import { buildCaseNote } from '../../../../jest/builders/caseNotes';
import { buildIncident } from '../../../../jest/builders/incidents';
import { buildParticipant } from '../../../../jest/builders/participants';
import { buildShift } from '../../../../jest/builders/shifts';
import { COORDINATOR } from '../../../../jest/fixtures';
import { enterText, pressRadio } from '../../../../jest/formActions';
import { pressButton, renderWorkerApp } from '../../../../jest/renderApp';

const participantId = buildParticipant().id;
const shift = buildShift();

function renderScreen(name, params, options) {
  return renderWorkerApp({
    route: { name, params: { participantId, ...params } },
    participants: [buildParticipant()],
    shifts: [shift],
    ...options,
  });
}

function renderNewNote() {
  return renderScreen('CaseNoteEditor', { shiftId: shift.id });
}

function renderSavedNote(fields) {
  const caseNote = buildCaseNote(fields);
  return renderScreen('CaseNoteEditor', { caseNoteId: caseNote.id }, { caseNotes: [caseNote] });
}

function renderParticipant(options) {
  return renderScreen('Participant', {}, options);
}

describe('A new case note', () => {
  test('is sent with its shift, category and time', async () => {
    const app = await renderNewNote();
    await pressRadio('Health');
    await enterText('Note', 'Slight cough. ');

    await pressButton('Save note');

    expect(app.server.getRecords('caseNotes')).toMatchObject([
      { shiftId: shift.id, category: 'health', body: 'Slight cough.', createdAt: '2027-03-07T21:00:00.000Z' },
    ]);
  });

  test('can hold 5,000 emoji', async () => {
    const app = await renderNewNote();
    await enterText('Note', '🙂'.repeat(5000));

    await pressButton('Save note');

    expect(app.server.getRecords('caseNotes')).toHaveLength(1);
  });

  test('is refused at 5,001 characters', async () => {
    await renderNewNote();
    await enterText('Note', 'a'.repeat(5001));

    await pressButton('Save note');

    expect(screen.getByText('Use 5,000 characters or fewer.')).toBeOnTheScreen();
  });

  test('keeps its draft when the app is killed', async () => {
    const app = await renderNewNote();
    await enterText('Note', 'Half a thought');

    await app.restart();
    await app.navigate('CaseNoteEditor', { participantId });

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  test('leaves no draft once it is saved', async () => {
    const app = await renderNewNote();
    await enterText('Note', 'Went swimming.');
    await pressButton('Save note');

    await app.navigate('CaseNoteEditor', { participantId });

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  test('leaves no draft once it is discarded', async () => {
    const app = await renderNewNote();
    await enterText('Note', 'Half a thought');
    await pressButton('Close');
    await pressButton('Discard');

    await app.navigate('CaseNoteEditor', { participantId });

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  test('stays in the form when the phone cannot store it', async () => {
    const app = await renderNewNote();
    await enterText('Note', 'Went swimming.');
    jest.spyOn(app.services.storage, 'setItem').mockRejectedValue(new Error('Storage is full'));

    await pressButton('Save note');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Went swimming.');
  });

  test('is listed as waiting to send while offline', async () => {
    const app = await renderParticipant();
    await app.setOffline(true);
    await pressButton('Add case note');
    await enterText('Note', 'Went swimming.');

    await pressButton('Save note');

    expect(screen.getByRole('button', { name: /Went swimming/ })).toHaveTextContent(/Waiting to send/);
  });
});

describe('A saved case note', () => {
  test('can be edited by its author', async () => {
    const app = await renderSavedNote();
    await enterText('Note', 'Chose three books.');

    await pressButton('Save changes');

    expect(app.server.getRecords('caseNotes')).toMatchObject([{ body: 'Chose three books.' }]);
  });

  test('can be deleted by its author after a confirmation', async () => {
    const app = await renderSavedNote();
    await pressButton('Delete note');

    await pressButton('Delete');

    expect(app.server.getRecords('caseNotes')).toEqual([]);
  });

  test.each([
    ['24 hours after it was saved', { createdAt: '2027-03-07 08:00' }],
    ['for anyone but its author', { authorId: COORDINATOR.id }],
  ])('is read-only %s', async (_condition, fields) => {
    await renderSavedNote(fields);

    expect(screen.getByText('Read-only')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete note' })).toBeNull();
  });

  test('keeps the edited text when it locks during the edit', async () => {
    const app = await renderSavedNote({ createdAt: '2027-03-07 08:05' });
    await enterText('Note', 'Chose three books.');
    await app.setTime('2027-03-08 08:10');
    app.server.refuse('PATCH /case-notes/:caseNoteId', { code: 'case_note_locked' });

    await pressButton('Save changes');

    expect(screen.getByText(/^The time for changing this note has passed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Chose three books.');
  });
});

describe('Participant screen', () => {
  const caseNotes = [
    buildCaseNote({ createdAt: '2027-03-05 12:00', category: 'health', body: 'Slight cough.' }),
    buildCaseNote({
      createdAt: '2027-03-04 12:00',
      category: 'milestone',
      body: 'Ordered lunch at the café.',
    }),
  ];

  test('filters notes by category', async () => {
    await renderParticipant({ caseNotes });

    await pressRadio('Health');

    expect(screen.getByText('Slight cough.')).toBeOnTheScreen();
    expect(screen.queryByText('Ordered lunch at the café.')).toBeNull();
  });

  test('searches the text of notes', async () => {
    const app = await renderParticipant({ caseNotes });

    await enterText('Search notes', 'cafe');
    await app.advanceTime(250);

    expect(screen.getByText('Ordered lunch at the café.')).toBeOnTheScreen();
    expect(screen.queryByText('Slight cough.')).toBeNull();
  });

  test('opens a recent note after a cold start offline', async () => {
    const app = await renderScreen('Home', {}, { caseNotes });
    await app.advanceTime(5000);
    await app.setOffline(true);
    await app.restart();
    await app.navigate('Participant', { participantId });

    await pressButton(/Slight cough/);

    expect(screen.getByText('5 March 2027, 12:00')).toBeOnTheScreen();
  });

  test('calls the emergency contact', async () => {
    const contact = { emergencyContactName: 'Linh Tran', emergencyContactPhone: '0491 570 006' };
    const app = await renderParticipant({ participants: [buildParticipant(contact)] });

    await pressButton('Call Linh Tran');

    expect(app.services.links.openedLinks).toEqual([{ type: 'call', phoneNumber: '0491 570 006' }]);
  });

  test('gives a worker no Edit or Export', async () => {
    await renderParticipant({ caseNotes });

    expect(screen.queryByRole('button', { name: /^(Edit|Export)/ })).toBeNull();
  });

  test('says that a participant outside the worker’s access is not available', async () => {
    await renderParticipant({ participants: [], shifts: [] });

    expect(screen.getByText('Not available')).toBeOnTheScreen();
  });

  test('lists an incident between the notes for a coordinator', async () => {
    const incidents = [buildIncident({ type: 'injury', occurredAt: '2027-03-04 17:00' })];
    await renderParticipant({ caseNotes, incidents, user: COORDINATOR });

    const cards = screen.getAllByRole('button', { name: /cough|Injury|café/ });

    expect(cards[1]).toHaveTextContent(/Injury/);
  });

  test('shares the last 30 days of notes as CSV for a coordinator', async () => {
    const app = await renderParticipant({ caseNotes, user: COORDINATOR });
    await pressButton('Export case notes');

    await pressButton('Export CSV');

    expect(app.services.files.sharedFiles).toMatchObject([
      { fileName: 'case-notes-2027-02-07-to-2027-03-08.csv' },
    ]);
  });
});
