import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useCurrentProfile } from '@/api/session';
import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { ROLE_LABELS } from '@/features/accounts/roles';
import { FormImageField } from '@/features/media/components/FormImageField';
import { mediaUrlSchema } from '@/features/media/uploadField';

import { ContactFields } from '../components/ContactFields';
import { contactSchema, pickChangedValues } from '../profileForm';
import { PROFILE_ERROR_MESSAGES, useUpdateProfile } from '../queries';

const ownProfileSchema = contactSchema.extend({ photoUrl: mediaUrlSchema.nullable() });

export function EditProfileScreen() {
  const profile = useCurrentProfile();
  const { name, title, phone, photoUrl } = profile;
  const [defaultValues] = useState({ name, title, phone, photoUrl });
  const form = useForm({ resolver: zodResolver(ownProfileSchema), defaultValues });
  const updateProfile = useUpdateProfile(profile.id);

  return (
    <FormProvider {...form}>
      <FormScreen
        title="Edit profile"
        form={form}
        mutation={updateProfile}
        submitLabel="Save"
        errorMessages={PROFILE_ERROR_MESSAGES}
        onSubmit={(values) =>
          updateProfile.mutate(pickChangedValues(values, defaultValues), {
            onSuccess: () => finishForm('Profile saved'),
          })
        }
      >
        <FormImageField control={form.control} name="photoUrl" label="Photo" avatarName={name} />
        <ContactFields />
        <ListGroup title="Set by an admin">
          <KeyValueRow label="Email" value={profile.email} />
          <KeyValueRow label="Role" value={ROLE_LABELS[profile.role]} />
          <KeyValueRow label="Office" value={profile.office ?? 'None'} />
          <KeyValueRow label="Team" value={profile.team ?? 'None'} />
        </ListGroup>
      </FormScreen>
    </FormProvider>
  );
}
