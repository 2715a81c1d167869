import { router, useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';

import { DocumentLesson } from '../components/DocumentLesson';
import { QuizLesson } from '../components/QuizLesson';
import { VideoLesson } from '../components/VideoLesson';
import { useAssignment } from '../queries';

const LESSONS_BY_KIND = { video: VideoLesson, document: DocumentLesson, quiz: QuizLesson };

export function ModuleScreen() {
  const { id, moduleId } = useLocalSearchParams<{ id: string; moduleId: string }>();
  const query = useAssignment(id);
  const module = query.data?.modules.find((candidate) => candidate.id === moduleId);

  if (!query.data || !module) {
    return (
      <QueryScreen title="Module" query={query}>
        {() => (
          <EmptyState
            icon="slash"
            tone="neutral"
            title="This module was removed"
            message="You no longer need it to finish the course."
            action={{
              label: 'Open the course',
              onPress: () => router.dismissTo(`/assignments/${id}`),
            }}
          />
        )}
      </QueryScreen>
    );
  }
  const Lesson = LESSONS_BY_KIND[module.kind];
  return <Lesson key={`${module.id}:${module.mediaUrl}`} assignment={query.data} module={module} />;
}
