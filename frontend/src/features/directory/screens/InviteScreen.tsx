import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { createId } from '@/api/createId';
import { useCurrentProfile } from '@/api/session';
import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { optionalNameSchema } from '@/features/accounts/fields';

import { useCreateInvitation } from '../adminQueries';
import { AccessFields } from '../components/AccessFields';
import { accessSchema } from '../profileForm';

const invitationSchema = accessSchema.extend({ name: optionalNameSchema });

export function InviteScreen() {
  const [id] = useState(createId);
  const { officeId } = useCurrentProfile();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { name: '', email: '', role: 'agent', officeId, teamId: null },
  });
  const createInvitation = useCreateInvitation();

  return (
    <FormProvider {...form}>
      <FormScreen
        title="Invite someone"
        subtitle="They’ll get an email with the next steps"
        form={form}
        mutation={createInvitation}
        submitLabel="Send invitation"
        onSubmit={(values) =>
          createInvitation.mutate(
            { ...values, id },
            { onSuccess: ({ email }) => finishForm(`Invitation sent to ${email}`) },
          )
        }
      >
        <FormTextField
          control={form.control}
          name="name"
          label="Full name"
          placeholder="Optional"
          autoCapitalize="words"
        />
        <AccessFields />
      </FormScreen>
    </FormProvider>
  );
}
