import { SelectField, TextField } from '..';
import { getPhoneTimeZone, listTimeZoneOptions } from '../../utils/timeZoneOptions';

/** The `name` and `timeZone` fields of a react-hook-form `form`. */
export function OrganisationFields({ form, onNameNext }) {
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Organisation name"
        icon="domain"
        required
        autoCapitalize="words"
        textContentType="organizationName"
        onNext={onNameNext}
      />
      <SelectField
        control={form.control}
        name="timeZone"
        label="Time zone"
        icon="earth"
        required
        hint="Used for rosters and timesheets."
        options={listTimeZoneOptions([form.formState.defaultValues.timeZone, getPhoneTimeZone()])}
      />
    </>
  );
}
