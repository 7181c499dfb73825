import { useWatch } from 'react-hook-form';

import { ChoiceField } from '..';
import { listOptions, REPORTABLE_CATEGORY_DISPLAY } from '../../constants/labels/incidents';

const CATEGORY_OPTIONS = listOptions(REPORTABLE_CATEGORY_DISPLAY);
const HARM_OPTIONS = [
  { value: true, label: 'Caused harm' },
  { value: false, label: 'No harm' },
];

/** The `reportableCategory` and `harmCaused` fields of `form`. */
export function AssessmentFields({ form }) {
  const { control, setValue } = form;
  const category = useWatch({ control, name: 'reportableCategory' });

  return (
    <>
      <ChoiceField
        required
        control={control}
        name="reportableCategory"
        label="Is this reportable? Allegations count."
        options={CATEGORY_OPTIONS}
        hint={REPORTABLE_CATEGORY_DISPLAY[category]?.hint}
        onChange={() => setValue('harmCaused', null)}
      />
      {category === 'restrictive_practice' && (
        <ChoiceField
          required
          segmented
          control={control}
          name="harmCaused"
          label="Did it harm the participant?"
          options={HARM_OPTIONS}
          hint="With no harm, only the 5-day form is needed."
        />
      )}
    </>
  );
}
