import { useLocalSearchParams } from 'expo-router';

import { finishForm } from '@/components/finishForm';
import { QueryFormLoader } from '@/components/QueryFormLoader';

import { useCourse, useUpdateCourse } from '../adminQueries';
import { CourseForm } from '../components/CourseForm';
import { courseSchema } from '../forms';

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
