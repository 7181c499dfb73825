import { REASON_CHARACTER_LIMIT } from '../../utils/timesheetForms';
import { TextField } from '..';

export function ReasonField({ control, hint }) {
  return (
    <TextField
      required
      multiline
      control={control}
      name="reason"
      label="Reason"
      hint={hint}
      minLineCount={2}
      characterLimit={REASON_CHARACTER_LIMIT}
    />
  );
}
