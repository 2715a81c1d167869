import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createId } from '@/api/createId';
import { useCurrentProfile } from '@/api/session';
import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { FormSelectField } from '@/components/FormSelectField';
import { FormSwitch } from '@/components/FormSwitch';
import { FormTextField } from '@/components/FormTextField';
import { nameSchema } from '@/features/accounts/fields';

import { useSaveOffice, useTimeZoneNames } from '../adminQueries';
import { DeleteGroupButton } from '../components/DeleteGroupButton';
import { GroupLoader } from '../components/GroupLoader';
import { useOffices, type Office } from '../groups';
import { buildTimeZoneOptions } from '../timeZones';

const officeSchema = z.object({ name: nameSchema, timeZone: z.string(), joinsOffice: z.boolean() });

function OfficeForm({ office, initialName }: { office?: Office; initialName: string }) {
  const [id] = useState(office?.id ?? createId);
  const profile = useCurrentProfile();
  const canJoinOffice = !office && !profile.officeId;
  const timeZone = office?.timeZone ?? profile.timeZone;
  const timeZoneNames = useTimeZoneNames();
  const timeZoneOptions = useMemo(
    () => buildTimeZoneOptions(timeZone, timeZoneNames),
    [timeZone, timeZoneNames],
  );
  const form = useForm({
    resolver: zodResolver(officeSchema),
    defaultValues: { name: initialName, timeZone, joinsOffice: canJoinOffice },
  });
  const saveOffice = useSaveOffice(id, !office);

  return (
    <FormScreen
      title={office ? 'Edit office' : 'New office'}
      form={form}
      mutation={saveOffice}
      submitLabel="Save"
      onSubmit={(values) =>
        saveOffice.mutate(values, { onSuccess: () => finishForm('Office saved') })
      }
    >
      <FormTextField control={form.control} name="name" label="Name" autoCapitalize="words" />
      <FormSelectField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="Decides this office’s opening hours and due dates."
        options={timeZoneOptions}
      />
      {canJoinOffice && (
        <FormSwitch
          control={form.control}
          name="joinsOffice"
          label="This is my office"
          description="It is preselected when you book or invite."
        />
      )}
      {office && <DeleteGroupButton kind="office" group={office} onConfirm={form.reset} />}
    </FormScreen>
  );
}

export function NewOfficeScreen() {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  return <OfficeForm initialName={name} />;
}

export function EditOfficeScreen() {
  return (
    <GroupLoader title="Edit office" query={useOffices()}>
      {(office) => <OfficeForm office={office} initialName={office.name} />}
    </GroupLoader>
  );
}
