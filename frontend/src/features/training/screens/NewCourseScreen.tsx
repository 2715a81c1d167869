import { router } from 'expo-router';
import { useState } from 'react';

import { createId } from '@/api/createId';

import { useCreateCourse } from '../adminQueries';
import { CourseForm } from '../components/CourseForm';

const DEFAULT_VALUES = {
  title: '',
  description: '',
  category: 'general',
  dueDays: 14,
  passMark: 80,
  repeatsYearly: false,
} as const;

export function NewCourseScreen() {
  const [id] = useState(createId);
  const createCourse = useCreateCourse();
  return (
    <CourseForm
      title="New course"
      submitLabel="Create course"
      defaultValues={DEFAULT_VALUES}
      mutation={createCourse}
      onSubmit={(values) =>
        createCourse.mutate(
          { id, ...values },
          { onSuccess: () => router.replace(`/admin/courses/${id}`) },
        )
      }
    />
  );
}
