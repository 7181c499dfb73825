import { useForm, useWatch } from 'react-hook-form';

import { FormScreen, FormSection, Notice, SelectField, useSnackbar } from '../../components';
import { OrganisationFields } from '../../components/settings/OrganisationFields';
import { STATE_LABELS } from '../../constants/labels/organisation';
import { useUpdateOrganisation } from '../../hooks/useOrganisation';
import { useSession } from '../../hooks/useSession';
import { organisationResolver } from '../../utils/accountForms';
import { formatTimeZone } from '../../utils/timeZoneOptions';

const STATE_OPTIONS = Object.entries(STATE_LABELS).map(([value, label]) => ({
  value,
  label,
  description: value,
}));

export function OrganisationEditorScreen() {
  const { name, timeZone, state } = useSession().organisation;
  const showSnackbar = useSnackbar();
  const update = useUpdateOrganisation();
  const form = useForm({
    resolver: organisationResolver,
    defaultValues: { name, timeZone, state: state ?? undefined },
  });
  const chosenTimeZone = useWatch({ control: form.control, name: 'timeZone' });

  return (
    <FormScreen
      title="Organisation"
      form={form}
      onSubmit={(fields) => update.mutate(fields, { onSuccess: () => showSnackbar('Organisation saved') })}
      submitLabel="Save organisation"
      isSaving={update.isPending}
      isSaved={update.isSuccess}
      error={update.error}
    >
      <FormSection title="Details">
        <OrganisationFields form={form} />
        <SelectField
          control={form.control}
          name="state"
          label="State or territory"
          icon="map-outline"
          hint="Sets your public holidays."
          options={STATE_OPTIONS}
        />
      </FormSection>
      {chosenTimeZone !== timeZone && (
        <Notice
          announce
          tone="warning"
          title="Check your roster afterwards"
          message={`Shifts you’ve already rostered will be shown in ${formatTimeZone(chosenTimeZone)} time, so their times may look different.`}
        />
      )}
    </FormScreen>
  );
}
