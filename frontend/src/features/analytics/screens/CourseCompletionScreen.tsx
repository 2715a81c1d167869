import { router } from 'expo-router';

import { ListScreen } from '@/components/ListScreen';

import { CourseRow } from '../components/CourseRow';
import { useCourseCompletion } from '../queries';
import { usePeriod } from '../usePeriod';

export function CourseCompletionScreen() {
  const { days, periodControl } = usePeriod();
  return (
    <ListScreen
      title="Training completion"
      toolbar={periodControl}
      list={useCourseCompletion(days)}
      isGrouped
      renderItem={(course) => <CourseRow course={course} isInset />}
      empty={{
        icon: 'book-open',
        title: 'No published courses yet',
        message: 'Publish and assign a course to see who completes it.',
        action: { label: 'Open Courses', onPress: () => router.push('/admin/courses') },
      }}
    />
  );
}
