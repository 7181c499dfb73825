import { Button } from '..';
import { useHasCaseNote } from '../../hooks/useCaseNotes';
import { useShiftActions } from '../../hooks/useShiftActions';

/** Offers to write a case note for a completed `shift` that has none. */
export function CaseNoteOffer({ shift, style }) {
  const hasCaseNote = useHasCaseNote(shift);
  const { caseNoteAction } = useShiftActions(shift);

  return hasCaseNote ? null : <Button {...caseNoteAction} label="Write a case note" style={style} />;
}
