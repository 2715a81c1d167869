import { ListScreen } from '@/components/ListScreen';
import { formatCount } from '@/lib/text';

import { AssignmentCard } from '../components/AssignmentCard';
import { TrainingSummaryCard } from '../components/TrainingSummaryCard';
import { useAssignments, useTrainingSummary } from '../queries';

export function TrainingScreen() {
  const assignments = useAssignments();
  const { data: summary, refetch: refetchSummary } = useTrainingSummary();

  const hasCourses = summary !== undefined && summary.courseCount > 0;
  return (
    <ListScreen
      overline={
        hasCourses ? `${formatCount(summary.courseCount, 'course')} assigned` : 'Your courses'
      }
      title="Training"
      list={assignments}
      onRefresh={() => Promise.all([assignments.refetch(), refetchSummary()])}
      header={hasCourses && <TrainingSummaryCard summary={summary} />}
      renderItem={(assignment) => <AssignmentCard assignment={assignment} />}
      empty={{
        icon: 'book-open',
        title: 'No courses assigned',
        message: 'You’ll get a notification when your brokerage assigns you one.',
      }}
    />
  );
}
