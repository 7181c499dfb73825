import { ChoiceField, FormSection, Notice, TextField } from '..';
import { CASE_NOTE_CATEGORY_OPTIONS } from '../../constants/labels/caseNotes';
import { CASE_NOTE_CHARACTER_LIMIT } from '../../utils/caseNoteForm';

const DRAFT_NOTICES = {
  restored: { icon: 'history', title: 'Draft restored', message: 'You haven’t saved this yet.' },
  failed: {
    tone: 'warning',
    title: 'Couldn’t keep a draft',
    message: 'This phone may be out of storage. Save the note before you leave the app.',
  },
};

/** The sections of the note form. `onChange` is called after every edit. */
export function CaseNoteFields({ form, draftStatus, onChange }) {
  return (
    <>
      {draftStatus && <Notice announce {...DRAFT_NOTICES[draftStatus]} />}
      <FormSection title="What happened">
        <TextField
          required
          multiline
          control={form.control}
          name="body"
          label="Note"
          hint="Their team can read this."
          minLineCount={6}
          characterLimit={CASE_NOTE_CHARACTER_LIMIT}
          onChangeText={onChange}
        />
      </FormSection>
      <FormSection title="Category">
        <ChoiceField
          labelHidden
          control={form.control}
          name="category"
          label="Category"
          options={CASE_NOTE_CATEGORY_OPTIONS}
          onChange={onChange}
        />
      </FormSection>
    </>
  );
}
