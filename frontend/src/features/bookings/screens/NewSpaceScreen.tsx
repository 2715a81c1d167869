import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { createId } from '@/api/createId';
import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { useOffices } from '@/features/directory/groups';

import { SpaceFields } from '../components/SpaceFields';
import { SPACE_ERROR_MESSAGES } from '../errorMessages';
import { useSpaceForm } from '../spaceForm';
import { useCreateSpace, type Space } from '../spaceQueries';

function leaveCreatedSpace(space: Space) {
  finishForm(`${space.name} added`);
}

export function NewSpaceScreen() {
  const { officeId } = useLocalSearchParams<{ officeId: string }>();
  const [id] = useState(createId);
  const office = useOffices().data?.find((candidate) => candidate.id === officeId);
  const spaceForm = useSpaceForm(officeId);
  const createSpace = useCreateSpace();

  return (
    <FormScreen
      title="New space"
      subtitle={office?.name}
      form={spaceForm.form}
      mutation={createSpace}
      errorMessages={SPACE_ERROR_MESSAGES}
      submitLabel="Add space"
      onSubmit={(values) =>
        createSpace.mutate({ ...values, id, officeId }, { onSuccess: leaveCreatedSpace })
      }
    >
      <SpaceFields {...spaceForm} />
    </FormScreen>
  );
}
