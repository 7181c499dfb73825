import { REASON_CHARACTER_LIMIT } from '../../utils/timesheetForms';
import { TextField } from '..';

export function ReasonField(fieldProps) {
  return (
    <TextField
      required
      multiline
      name="reason"
      label="Reason"
      minLineCount={2}
      characterLimit={REASON_CHARACTER_LIMIT}
      {...fieldProps}
    />
  );
}
