import { memo } from 'react';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column } from '@/components/Column';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatRelativeTime } from '@/lib/dates';

import type { Post } from '../queries';

const POST_TYPE_LABELS: Record<Post['type'], string> = {
  update: 'Update',
  announcement: 'Announcement',
};

export const PostCard = memo(function PostCard({ post }: { post: Post }) {
  return (
    <Card tone={post.pinned ? 'primary' : 'neutral'}>
      <Row gap="md">
        <Avatar name={post.author.name} photoUrl={post.author.photoUrl} />
        <Column flex>
          <Text variant="label" numberOfLines={1}>
            {post.author.name}
          </Text>
          <Text variant="caption" tone="muted">
            {POST_TYPE_LABELS[post.type]} · {formatRelativeTime(post.createdAt)}
          </Text>
        </Column>
        {post.pinned && <Badge label="Pinned" tone="primary" icon="bookmark" />}
      </Row>
      <Text>{post.body}</Text>
    </Card>
  );
});
