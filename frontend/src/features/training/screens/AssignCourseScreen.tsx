import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { EmptyState } from '@/components/EmptyState';
import { finishForm } from '@/components/finishForm';
import { FormChipsField } from '@/components/FormChipsField';
import { FormScreen } from '@/components/FormScreen';
import { FormSegmentedField } from '@/components/FormSegmentedField';
import { Notice } from '@/components/Notice';
import { FormPeopleField } from '@/features/directory/components/FormPeopleField';
import { useTeamOptions, useTeams } from '@/features/directory/groups';
import { formatCount, formatPeopleCount } from '@/lib/text';

import { useAssignCourse, useCourse } from '../adminQueries';
import { TRAINING_ERROR_MESSAGES } from '../errorMessages';
import { audienceSchema } from '../forms';

const AUDIENCE_OPTIONS = [
  { value: 'people', label: 'People' },
  { value: 'teams', label: 'Teams' },
  { value: 'everyone', label: 'Everyone' },
];

const EXPLANATIONS = {
  people: 'Anyone who already has this course keeps their progress and due date.',
  teams: 'People who join these teams later get the course too.',
  everyone: 'Everyone at the brokerage gets the course, and so does anyone who joins later.',
};

export function AssignCourseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const course = useCourse(id).data;
  const assignCourse = useAssignCourse(id);
  const teamOptions = useTeamOptions();
  const hasNoTeams = useTeams().data?.length === 0;
  const form = useForm<z.infer<typeof audienceSchema>>({
    resolver: zodResolver(audienceSchema),
    defaultValues: { audience: 'people', people: [], teamIds: [] },
  });
  const { control } = form;
  const [audience, people, teamIds] = useWatch({
    control,
    name: ['audience', 'people', 'teamIds'],
  });

  function submitAudience() {
    const requests = {
      people: { userIds: people.map((person) => person.id) },
      teams: { teamIds },
      everyone: { everyone: true },
    };
    assignCourse.mutate(requests[audience], {
      onSuccess: ({ learnerCount }) =>
        finishForm(
          learnerCount > 0
            ? `Assigned to ${formatPeopleCount(learnerCount)}`
            : 'Saved. There was no one new to assign.',
        ),
    });
  }

  return (
    <FormScreen
      title="Assign course"
      subtitle={course?.title}
      form={form}
      mutation={assignCourse}
      errorMessages={TRAINING_ERROR_MESSAGES}
      submitLabel="Assign course"
      isSubmitDisabled={audience === 'teams' && hasNoTeams}
      hasDiscardGuard={people.length + teamIds.length > 0}
      onSubmit={submitAudience}
    >
      <FormSegmentedField
        control={control}
        name="audience"
        label="Assign to"
        options={AUDIENCE_OPTIONS}
      />
      {audience === 'people' && <FormPeopleField control={control} name="people" label="People" />}
      {audience === 'teams' && hasNoTeams && (
        <EmptyState
          icon="users"
          title="No teams yet"
          message="Add a team, then choose it for each person in Users."
          action={{ label: 'Add a team', onPress: () => router.push('/admin/teams/new') }}
        />
      )}
      {audience === 'teams' && !hasNoTeams && (
        <FormChipsField control={control} name="teamIds" label="Teams" options={teamOptions} />
      )}
      <Notice
        title={course && `Due in ${formatCount(course.dueDays, 'day')}`}
        icon="calendar"
        message={EXPLANATIONS[audience]}
      />
    </FormScreen>
  );
}
