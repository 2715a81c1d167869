import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { FormSegmentedField } from '@/components/FormSegmentedField';
import { FormSelectField } from '@/components/FormSelectField';
import { FormTextField } from '@/components/FormTextField';
import { EMAIL_INPUT_PROPS } from '@/features/accounts/fields';
import { ROLE_DESCRIPTIONS, ROLE_OPTIONS } from '@/features/accounts/roles';

import { useOfficeOptions, useTeamOptions } from '../groups';
import type { accessSchema } from '../profileForm';

/** The fields of `accessSchema`, inside a FormProvider. */
export function AccessFields() {
  const { control } = useFormContext<z.input<typeof accessSchema>>();
  const role = useWatch({ control, name: 'role' });
  const officeOptions = useOfficeOptions();
  const teamOptions = useTeamOptions();
  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@brokerage.com"
        {...EMAIL_INPUT_PROPS}
      />
      <FormSegmentedField
        control={control}
        name="role"
        label="Role"
        hint={ROLE_DESCRIPTIONS[role]}
        options={ROLE_OPTIONS}
      />
      <FormSelectField
        control={control}
        name="officeId"
        label="Office"
        options={[{ value: null, label: 'No office' }, ...officeOptions]}
      />
      <FormSelectField
        control={control}
        name="teamId"
        label="Team"
        hint={teamOptions.length === 0 ? 'Add teams in Admin → Offices and teams.' : undefined}
        options={[{ value: null, label: 'No team' }, ...teamOptions]}
      />
    </>
  );
}
