import { router, useLocalSearchParams } from 'expo-router';

import { useCurrentProfile } from '@/api/session';
import { Button } from '@/components/Button';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { QueryScreen } from '@/components/QueryScreen';
import { formatDate } from '@/lib/dates';

import { AssignmentOverview } from '../components/AssignmentOverview';
import { CertificateButton } from '../components/CertificateButton';
import { ModuleRow } from '../components/ModuleRow';
import { canOpenModule, CATEGORIES, getModulePath } from '../labels';
import { useAssignment, type Assignment, type LearnerModule } from '../queries';

function AssignmentDetails({ assignment }: { assignment: Assignment }) {
  const { timeZone } = useCurrentProfile();
  const { completedAt, modules } = assignment;
  return (
    <ListGroup title="Record">
      <KeyValueRow label="Assigned" value={formatDate(assignment.assignedAt, timeZone)} />
      <KeyValueRow label="Due" value={formatDate(assignment.dueDate)} />
      {completedAt ? (
        <KeyValueRow label="Completed" value={formatDate(completedAt, timeZone)} />
      ) : null}
      {modules.some(({ kind }) => kind === 'quiz') && (
        <KeyValueRow label="Pass mark" value={`${assignment.passMark}%`} />
      )}
      {assignment.course.repeatsYearly && <KeyValueRow label="Repeats" value="Every year" />}
      {modules.some(({ attempts }) => attempts > 0) && (
        <ListItem
          title="Quiz attempts"
          onPress={() => router.push(`/assignments/${assignment.id}/attempts`)}
        />
      )}
    </ListGroup>
  );
}

export function AssignmentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useCurrentProfile();
  const query = useAssignment(id);
  const { data } = query;
  const isOwn = data?.userId === profile.id;
  const isCompleted = data?.status === 'completed';
  const nextModule = data?.modules.find(({ done }) => !done);

  function openModule(module: LearnerModule) {
    router.push(getModulePath(id, module.id));
  }

  function renderFooter() {
    if (isCompleted) {
      return <CertificateButton assignmentId={id} />;
    }
    if (!isOwn || !nextModule) {
      return undefined;
    }
    const label = data.status === 'assigned' ? 'Start course' : 'Continue';
    return <Button label={label} icon="play" onPress={() => openModule(nextModule)} />;
  }

  return (
    <QueryScreen
      title="Course"
      subtitle={data && (isOwn ? CATEGORIES[data.course.category].label : data.user.name)}
      query={query}
      gap="lg"
      footer={renderFooter()}
    >
      {(assignment) => (
        <>
          <AssignmentOverview assignment={assignment} />
          <ListGroup title="Modules">
            {assignment.modules.map((module) => {
              const canOpen = isOwn && canOpenModule(assignment, module);
              return (
                <ModuleRow
                  key={module.id}
                  module={module}
                  onPress={canOpen ? () => openModule(module) : undefined}
                />
              );
            })}
          </ListGroup>
          <AssignmentDetails assignment={assignment} />
        </>
      )}
    </QueryScreen>
  );
}
