import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { isAdmin, useCurrentProfile } from '@/api/session';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';

import { useCourseAssignment } from '../queries';

/** Where notifications and search results lead: they know the course, not the assignment. */
export function CourseLinkScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useCurrentProfile();
  const query = useCourseAssignment(id);

  if (query.data) {
    return <Redirect href={`/assignments/${query.data.id}`} />;
  }
  if (query.data === null && isAdmin(profile)) {
    return <Redirect href={`/admin/courses/${id}`} />;
  }
  return (
    <QueryScreen title="Course" query={query}>
      {() => (
        <EmptyState
          icon="book-open"
          tone="neutral"
          title="This course isn’t assigned to you"
          message="It may have been withdrawn or unpublished."
          action={{ label: 'See your courses', onPress: () => router.dismissTo('/training') }}
        />
      )}
    </QueryScreen>
  );
}
