import { useWatch } from 'react-hook-form';

import { ChoiceField, SectionTitle } from '..';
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
      <SectionTitle title="Is this reportable?" trailing="Allegations count" />
      <ChoiceField
        labelHidden
        control={control}
        name="reportableCategory"
        label="Is this reportable?"
        options={CATEGORY_OPTIONS}
        hint={REPORTABLE_CATEGORY_DISPLAY[category]?.hint}
        onChange={(nextCategory) => nextCategory !== category && setValue('harmCaused', null)}
      />
      {category === 'restrictive_practice' && (
        <ChoiceField
          required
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
