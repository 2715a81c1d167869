import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createId } from '@/api/createId';
import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { nameSchema } from '@/features/accounts/fields';

import { useSaveTeam } from '../adminQueries';
import { DeleteGroupButton } from '../components/DeleteGroupButton';
import { GroupLoader } from '../components/GroupLoader';
import { useTeams, type Team } from '../groups';

const teamSchema = z.object({ name: nameSchema });

function TeamForm({ team }: { team?: Team }) {
  const [id] = useState(team?.id ?? createId);
  const form = useForm({
    resolver: zodResolver(teamSchema),
    defaultValues: { name: team?.name ?? '' },
  });
  const saveTeam = useSaveTeam(id, !team);

  return (
    <FormScreen
      title={team ? 'Edit team' : 'New team'}
      form={form}
      mutation={saveTeam}
      submitLabel="Save"
      onSubmit={(values) => saveTeam.mutate(values, { onSuccess: () => finishForm('Team saved') })}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint="Add people to the team from their page in Users."
        autoCapitalize="words"
      />
      {team && <DeleteGroupButton kind="team" group={team} onConfirm={form.reset} />}
    </FormScreen>
  );
}

export function NewTeamScreen() {
  return <TeamForm />;
}

export function EditTeamScreen() {
  return (
    <GroupLoader title="Edit team" query={useTeams()}>
      {(team) => <TeamForm team={team} />}
    </GroupLoader>
  );
}
