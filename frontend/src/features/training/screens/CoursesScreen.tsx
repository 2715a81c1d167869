import { router } from 'expo-router';
import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { SegmentedControl } from '@/components/SegmentedControl';

import { useCourses, useMoveCourse } from '../adminQueries';
import { CourseCard } from '../components/CourseCard';
import { MoveButtons } from '../components/MoveButtons';

const VIEW_OPTIONS = [
  { value: 'current', label: 'Current' },
  { value: 'archived', label: 'Archived' },
] as const;

const EMPTY_STATES = {
  current: {
    icon: 'book-open',
    title: 'No courses yet',
    message: 'Build one from videos, documents and quizzes, then assign it.',
    action: { label: 'Create a course', onPress: () => router.push('/admin/courses/new') },
  },
  archived: {
    icon: 'archive',
    tone: 'neutral',
    title: 'No archived courses',
    message: 'A course that you archive is kept here with its records.',
  },
} as const;

export function CoursesScreen() {
  const [view, setView] = useState<keyof typeof EMPTY_STATES>('current');
  const [isReordering, setIsReordering] = useState(false);
  const courses = useCourses(view === 'archived');
  const moveCourse = useMoveCourse();

  return (
    <ListScreen
      title="Courses"
      actions={
        courses.items.length > 1 && (
          <IconButton
            icon="list"
            accessibilityLabel="Reorder courses"
            isSelected={isReordering}
            onPress={() => setIsReordering(!isReordering)}
          />
        )
      }
      toolbar={
        <SegmentedControl
          accessibilityLabel="Courses to show"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(newView) => {
            setView(newView);
            setIsReordering(false);
          }}
        />
      }
      floatingAction={{
        accessibilityLabel: 'New course',
        onPress: () => router.push('/admin/courses/new'),
      }}
      list={courses}
      empty={EMPTY_STATES[view]}
      renderItem={(course, index) => (
        <CourseCard
          course={course}
          controls={
            isReordering ? (
              <MoveButtons
                name={course.title}
                index={index}
                count={courses.items.length}
                disabled={moveCourse.isPending}
                onMove={(newIndex) => moveCourse.mutate({ id: course.id, index: newIndex })}
              />
            ) : undefined
          }
        />
      )}
    />
  );
}
