import { useLocalSearchParams } from 'expo-router';

import { QueryFormLoader } from '@/components/QueryFormLoader';
import { finishForm } from '@/features/directory/finishForm';

import { CourseForm } from './CourseForm';
import { courseSchema } from './forms';
import { useCourse, useUpdateCourse } from './queries';

export function EditCourseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const updateCourse = useUpdateCourse(id);
  return (
    <QueryFormLoader title="Edit course" query={useCourse(id)}>
      {(course) => (
        <CourseForm
          title="Edit course"
          submitLabel="Save"
          defaultValues={courseSchema.parse(course)}
          mutation={updateCourse}
          onSubmit={(values) =>
            updateCourse.mutate(values, { onSuccess: () => finishForm('Course saved') })
          }
        />
      )}
    </QueryFormLoader>
  );
}
