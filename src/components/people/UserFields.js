import { useWatch } from 'react-hook-form';

import { ChoiceField, DateField, FormSection, SwitchField, TextField } from '..';
import { ROLE_LABELS } from '../../constants/labels/organisation';
import { PERSON_FIELD_LABELS } from '../../constants/labels/people';
import { formatCount } from '../../utils/text';

const ROLE_OPTIONS = ['worker', 'coordinator'].map((role) => ({ value: role, label: ROLE_LABELS[role] }));

function getRoleHint(role, user) {
  if (role === 'worker') {
    return 'Workers see only their own shifts and participants.';
  }
  const hint = 'Coordinators manage the roster, people, incidents and timesheets.';
  return user?.futureShiftCount
    ? `${hint} Their ${formatCount(user.futureShiftCount, 'upcoming shift')} will become unfilled.`
    : hint;
}

/** The sections of the user form. `user` is undefined for an invite. */
export function UserFields({ form, user }) {
  const { control, setFocus } = form;
  const role = useWatch({ control, name: 'role' });
  const getFieldProps = (name) => ({ control, name, label: PERSON_FIELD_LABELS[name] });

  return (
    <>
      <FormSection title="Details">
        <TextField
          {...getFieldProps('name')}
          required
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          onNext={() => setFocus('email')}
        />
        <TextField
          {...getFieldProps('email')}
          required
          icon="email-outline"
          hint="Their sign-in codes go to this address."
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onNext={() => setFocus('phone')}
        />
        <TextField
          {...getFieldProps('phone')}
          icon="phone-outline"
          keyboardType="phone-pad"
          autoComplete="off"
        />
      </FormSection>
      <FormSection title="Access">
        <ChoiceField
          segmented
          labelHidden
          control={control}
          name="role"
          label="Role"
          options={ROLE_OPTIONS}
          hint={getRoleHint(role, user)}
        />
        {!user && (
          <SwitchField
            control={control}
            name="active"
            label="Activate now"
            hint="They can sign in and be rostered straight away."
          />
        )}
      </FormSection>
      <FormSection title="Employment">
        <TextField
          {...getFieldProps('payrollId')}
          icon="card-account-details-outline"
          hint="Included in the payroll export."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DateField
          {...getFieldProps('screeningExpiryDate')}
          clearable
          hint="From their NDIS worker screening check. They can’t be rostered after this date."
        />
      </FormSection>
    </>
  );
}
