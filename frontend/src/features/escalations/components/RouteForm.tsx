import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { createId } from '@/api/createId';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { navigateBack } from '@/components/PageHeader';
import { FormPeopleField } from '@/features/directory/components/FormPeopleField';
import { TopicField } from '@/features/knowledge/components/TopicField';

import { routeSchema } from '../forms';
import { useSaveRoute, type EscalationRoute } from '../workflowQueries';

type RouteFormProps = {
  title: string;
  route?: EscalationRoute;
  actions?: ReactNode;
  hasDiscardGuard?: boolean;
};

export function RouteForm({ route, ...screenProps }: RouteFormProps) {
  const [id] = useState(() => route?.id ?? createId());
  const form = useForm({
    resolver: zodResolver(routeSchema),
    defaultValues: {
      topic: route?.topic ?? '',
      teamName: route?.teamName ?? '',
      keywords: route?.keywords.join(', ') ?? '',
      assignees: route?.assignees ?? [],
    },
  });
  const saveRoute = useSaveRoute(id, route === undefined);

  return (
    <FormProvider {...form}>
      <FormScreen
        {...screenProps}
        form={form}
        mutation={saveRoute}
        submitLabel="Save route"
        onSubmit={({ assignees, ...values }) =>
          saveRoute.mutate(
            { ...values, assigneeIds: assignees.map((assignee) => assignee.id) },
            { onSuccess: navigateBack },
          )
        }
      >
        <TopicField hint="Questions about articles with this topic go to this team." />
        <FormTextField
          control={form.control}
          name="teamName"
          label="Team name"
          placeholder="Compliance"
          hint="Agents are told which team has their question."
        />
        <FormPeopleField
          control={form.control}
          name="assignees"
          label="Who answers"
          filters={{ staffOnly: true }}
        />
        <FormTextField
          control={form.control}
          name="keywords"
          label="Keywords"
          placeholder="lawsuit, subpoena, fair housing"
          hint="Separate them with commas. They route questions that no article covers."
          autoCapitalize="none"
          multiline
          lineCount={6}
        />
      </FormScreen>
    </FormProvider>
  );
}
