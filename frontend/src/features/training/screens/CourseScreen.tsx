import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/ActionSheet';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/DialogProvider';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { showToast } from '@/components/ToastHost';
import { formatCount } from '@/lib/text';

import { showTrainingError, useCourse, useUpdateCourse, type Course } from '../adminQueries';
import { CourseLearners } from '../components/CourseLearners';
import { CourseModules } from '../components/CourseModules';
import { getCourseBadge } from '../courseLabels';

function CourseOverview({ course }: { course: Course }) {
  return (
    <Card variant="hero" gap="sm">
      <Text variant="headline">{course.title}</Text>
      {course.description ? (
        <Text variant="bodySmall" tone="neutral">
          {course.description}
        </Text>
      ) : null}
      <Row gap="sm" wrap>
        <Badge {...getCourseBadge(course)} />
        <Badge label={formatCount(course.dueDays, 'day')} icon="clock" />
        <Badge label={`${course.passMark}% to pass`} />
        {course.repeatsYearly && <Badge label="Yearly" icon="repeat" />}
      </Row>
    </Card>
  );
}

export function CourseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCourse(id);
  const updateCourse = useUpdateCourse(id);
  const confirm = useConfirm();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { data } = query;

  function changeState(changes: Schemas['UpdateCourseRequest'], message: string) {
    updateCourse.mutate(changes, {
      onSuccess: () => showToast({ type: 'success', message }),
      onError: showTrainingError,
    });
  }

  async function hideCourse(verb: 'Archive' | 'Unpublish') {
    const isConfirmed = await confirm({
      title: `${verb} this course?`,
      message: 'People who haven’t finished will no longer see it. Completed records are kept.',
      confirmLabel: verb,
      isDestructive: true,
    });
    if (isConfirmed && verb === 'Archive') {
      changeState({ archived: true }, 'Course archived');
    } else if (isConfirmed) {
      changeState({ published: false }, 'Course unpublished');
    }
  }

  function renderMainAction(course: Course) {
    const buttonProps = { isLoading: updateCourse.isPending, requiresConnection: true };
    if (course.published) {
      const openForm = () => router.push(`/admin/courses/${id}/assign`);
      return <Button {...buttonProps} label="Assign" icon="user-plus" onPress={openForm} />;
    }
    if (course.archived) {
      const restore = () => changeState({ archived: false }, 'Restored as a draft');
      return <Button {...buttonProps} label="Restore" onPress={restore} />;
    }
    return (
      <>
        {course.publishProblem ? <Notice message={course.publishProblem} /> : null}
        <Button
          {...buttonProps}
          label="Publish"
          disabled={course.publishProblem !== null}
          onPress={() => changeState({ published: true }, 'Course published')}
        />
      </>
    );
  }

  return (
    <QueryScreen
      title="Course"
      query={query}
      gap="lg"
      footer={data && renderMainAction(data)}
      actions={
        data && (
          <>
            <IconButton
              icon="edit-2"
              accessibilityLabel="Edit details"
              onPress={() => router.push(`/admin/courses/${id}/edit`)}
            />
            {!data.archived && (
              <IconButton
                icon="more-horizontal"
                accessibilityLabel="Course actions"
                onPress={() => setIsMenuOpen(true)}
              />
            )}
          </>
        )
      }
    >
      {(course) => (
        <>
          <CourseOverview course={course} />
          <CourseModules course={course} />
          <CourseLearners course={course} />
          <ActionSheet
            title={course.title}
            isOpen={isMenuOpen}
            onClose={() => setIsMenuOpen(false)}
            actions={[
              course.published && {
                label: 'Unpublish',
                icon: 'eye-off',
                requiresConnection: true,
                onPress: () => void hideCourse('Unpublish'),
              },
              {
                label: 'Archive',
                icon: 'archive',
                isDestructive: true,
                requiresConnection: true,
                onPress: () => void hideCourse('Archive'),
              },
            ]}
          />
        </>
      )}
    </QueryScreen>
  );
}
