import { useLocalSearchParams } from 'expo-router';

import { ListScreen } from '@/components/ListScreen';

import { RevisionCard } from '../components/RevisionCard';
import { usePostRevisions } from '../queries';

export function PostHistoryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const revisions = usePostRevisions(id);

  return (
    <ListScreen
      title="Edit history"
      subtitle="Newest version first"
      list={revisions}
      renderItem={(revision) => <RevisionCard revision={revision} />}
      empty={{ icon: 'clock', title: 'No versions yet' }}
    />
  );
}
