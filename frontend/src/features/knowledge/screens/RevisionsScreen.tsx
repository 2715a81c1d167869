import { router, useLocalSearchParams } from 'expo-router';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { formatDateTime } from '@/lib/dates';

import { useArticle, useRevisions } from '../queries';

export function RevisionsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const article = useArticle(id);
  const revisions = useRevisions(id);

  return (
    <ListScreen
      title="Revisions"
      subtitle={article.data?.title}
      list={revisions}
      isGrouped
      renderItem={({ id: revisionId, number, author, createdAt }, index) => (
        <ListItem
          title={`Revision ${number}`}
          subtitle={`${author.name}\n${formatDateTime(createdAt)}`}
          leading={<Avatar name={author.name} photoUrl={author.photoUrl} />}
          trailing={index === 0 && <Badge label="Current" tone="success" />}
          subtitleLineCount={0}
          onPress={() => router.push(`/admin/revisions/${revisionId}`)}
        />
      )}
      empty={{ icon: 'clock', title: 'No revisions yet' }}
    />
  );
}
