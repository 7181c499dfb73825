import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceField, SectionTitle, Text } from '..';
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
      <View>
        <SectionTitle title="Is this reportable?" />
        <Text tone="secondary">
          Registered providers must report any of these that is connected with their supports. Allegations
          count.
        </Text>
      </View>
      <ChoiceField
        labelHidden
        control={control}
        name="reportableCategory"
        label="Is this reportable?"
        options={CATEGORY_OPTIONS}
        hint={
          REPORTABLE_CATEGORY_DISPLAY[category]?.hint ??
          'If you’re not sure, check the NDIS Commission’s guidance.'
        }
        onChange={(nextCategory) => nextCategory !== category && setValue('harmCaused', null)}
      />
      {category === 'restrictive_practice' && (
        <ChoiceField
          required
          control={control}
          name="harmCaused"
          label="Did it harm the participant?"
          options={HARM_OPTIONS}
          hint="With harm, notify within 24 hours. Otherwise only the 5-day form is needed."
        />
      )}
    </>
  );
}
