import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useCurrentProfile, type Profile } from '@/api/session';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { useConfirm } from '@/components/DialogProvider';
import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { QueryFormLoader } from '@/components/QueryFormLoader';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { formatDate } from '@/lib/dates';

import { AccessFields } from '../components/AccessFields';
import { ActivationButton } from '../components/ActivationButton';
import { ContactFields } from '../components/ContactFields';
import { RecordLink } from '../components/RecordLink';
import { accessSchema, contactSchema, pickChangedValues } from '../profileForm';
import { PROFILE_ERROR_MESSAGES, useProfileQuery, useUpdateProfile } from '../queries';

const userSchema = contactSchema.extend(accessSchema.shape);

function StatusCard({ profile }: { profile: Profile }) {
  return (
    <Card gap="lg">
      <Row gap="md">
        <Avatar name={profile.name} photoUrl={profile.photoUrl} size="lg" />
        <Column flex gap="xs" align="flex-start">
          {profile.active ? (
            <Badge label="Active" tone="success" icon="check" />
          ) : (
            <Badge label="Deactivated" tone="error" icon="slash" />
          )}
          <Text variant="caption" tone="muted">
            Joined {formatDate(profile.createdAt)}
          </Text>
        </Column>
      </Row>
      <ActivationButton profile={profile} />
    </Card>
  );
}

function UserForm({ profile }: { profile: Profile }) {
  const { name, title, phone, email, role, officeId, teamId } = profile;
  const [defaultValues] = useState({ name, title, phone, email, role, officeId, teamId });
  const form = useForm({ resolver: zodResolver(userSchema), defaultValues });
  const updateProfile = useUpdateProfile(profile.id);
  const isOwn = useCurrentProfile().id === profile.id;
  const confirm = useConfirm();

  function confirmOwnDemotion() {
    return confirm({
      title: 'Give up your admin role?',
      message: 'You lose the Admin tab at once. Only another admin can give it back.',
      confirmLabel: 'Change my role',
      isDestructive: true,
    });
  }

  async function saveUser(values: z.output<typeof userSchema>) {
    const changes = pickChangedValues(values, defaultValues);
    if (isOwn && changes.role && !(await confirmOwnDemotion())) {
      return;
    }
    updateProfile.mutate(changes, { onSuccess: () => finishForm('Changes saved') });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={name}
        form={form}
        mutation={updateProfile}
        submitLabel="Save"
        errorMessages={PROFILE_ERROR_MESSAGES}
        onSubmit={(values) => void saveUser(values)}
      >
        <StatusCard profile={profile} />
        <AccessFields />
        <SectionHeader title="Directory details" />
        <ContactFields />
        <RecordLink profileId={profile.id} />
      </FormScreen>
    </FormProvider>
  );
}

export function UserScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profileQuery = useProfileQuery(id);
  // The form keeps its first values, so it waits for a fresh profile instead of a cached one.
  const data = profileQuery.isFetchedAfterMount ? profileQuery.data : undefined;
  return (
    <QueryFormLoader title="User" query={{ ...profileQuery, data }}>
      {(profile) => <UserForm profile={profile} />}
    </QueryFormLoader>
  );
}
