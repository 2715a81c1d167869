import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';

import type { Post } from '../postCache';

/** Stands in the edit form for the question and options of a poll that has votes. */
export function LockedPoll({ post }: { post: Post }) {
  return (
    <>
      <Notice
        icon="lock"
        title="Voting has started"
        message="The question and options can no longer change."
      />
      <Card gap="sm">
        <Text weight="medium">{post.body}</Text>
        {post.pollOptions.map(({ id, label }) => (
          <Text key={id} variant="bodySmall" tone="neutral">
            • {label}
          </Text>
        ))}
      </Card>
    </>
  );
}
