import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Column } from '@/components/Column';
import { IconCircle } from '@/components/IconCircle';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

import { describePost } from '../labels';
import type { Post } from '../postCache';

export function PostHeader({ post }: { post: Post }) {
  return (
    <Row gap="md">
      <Avatar name={post.author.name} photoUrl={post.author.photoUrl} />
      <Column flex>
        <Text variant="label" numberOfLines={1}>
          {post.author.name}
        </Text>
        <Text variant="caption" tone="muted">
          {describePost(post)}
        </Text>
      </Column>
      {post.pinned && <Badge label="Pinned" tone="primary" icon="bookmark" />}
      {!post.pinned && post.type === 'announcement' && <IconCircle icon="volume-2" tone="info" />}
    </Row>
  );
}
