import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { finishForm } from '@/components/finishForm';
import { FormDateTimeField } from '@/components/FormDateTimeField';
import { FormScreen } from '@/components/FormScreen';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { QueryFormLoader } from '@/components/QueryFormLoader';
import { formatDate, getDateKey, toZonedTime } from '@/lib/dates';

import { useExtendAssignment } from '../adminQueries';
import { TRAINING_ERROR_MESSAGES } from '../errorMessages';
import { useAssignment, type Assignment } from '../queries';

const TITLE = 'Extend due date';
const SUGGESTED_DAY_COUNT = 7;

function ExtensionForm({ assignment }: { assignment: Assignment }) {
  const extendAssignment = useExtendAssignment(assignment.id);
  const earliestDay = toZonedTime(
    assignment.status === 'overdue' ? new Date() : assignment.dueDate,
  );
  const form = useForm({
    defaultValues: { dueDate: getDateKey(earliestDay.add(SUGGESTED_DAY_COUNT, 'day')) },
  });

  return (
    <FormScreen
      title={TITLE}
      subtitle={assignment.user.name}
      form={form}
      mutation={extendAssignment}
      errorMessages={TRAINING_ERROR_MESSAGES}
      submitLabel="Extend"
      onSubmit={(values) =>
        extendAssignment.mutate(values, { onSuccess: () => finishForm('Due date extended') })
      }
    >
      <ListGroup>
        <KeyValueRow label="Course" value={assignment.courseTitle} />
        <KeyValueRow label="Now due" value={formatDate(assignment.dueDate)} />
      </ListGroup>
      <FormDateTimeField
        control={form.control}
        name="dueDate"
        mode="date"
        label="New due date"
        hint="Due at the end of that day in their office. They get a notification."
        minimumDate={earliestDay.toDate()}
      />
    </FormScreen>
  );
}

export function ExtendAssignmentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryFormLoader title={TITLE} query={useAssignment(id)}>
      {(assignment) => <ExtensionForm assignment={assignment} />}
    </QueryFormLoader>
  );
}
