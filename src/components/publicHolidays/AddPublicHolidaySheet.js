import { useForm } from 'react-hook-form';

import { DateField, FormSheet, TextField } from '..';
import { useAddPublicHoliday } from '../../hooks/usePublicHolidays';
import { zAddPublicHolidayRequest } from '../../services/api/generated/schemas';
import { createFormResolver } from '../../utils/formResolver';

const resolver = createFormResolver(zAddPublicHolidayRequest, {
  date: 'Choose the date.',
  name: 'Enter the holiday’s name.',
});

export function AddPublicHolidaySheet({ onDismiss, onAdded }) {
  const addHoliday = useAddPublicHoliday();
  const form = useForm({ resolver, defaultValues: { date: null, name: '' } });

  return (
    <FormSheet
      visible
      title="Add a public holiday"
      subtitle="For a local day, such as a show day."
      onDismiss={onDismiss}
      form={form}
      onSubmit={(values) => addHoliday.mutate(values, { onSuccess: onAdded })}
      submitLabel="Add holiday"
      isSaving={addHoliday.isPending}
      error={addHoliday.error}
    >
      <DateField required control={form.control} name="date" label="Date" />
      <TextField
        required
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        returnKeyType="done"
      />
    </FormSheet>
  );
}
