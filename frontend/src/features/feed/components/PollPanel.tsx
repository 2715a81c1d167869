import { useIsOffline } from '@/api/useIsOffline';
import { Column } from '@/components/Column';
import { OfflineHint } from '@/components/OfflineHint';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/lib/dates';
import { formatCount } from '@/lib/text';

import { usePollCloseCheck } from '../liveUpdates';
import { calculatePercentages, countVotes } from '../poll';
import type { Post } from '../postCache';
import { useVote } from '../responses';
import { PollOptionRow } from './PollOptionRow';

function formatPollStatus({ isPollClosed, pollClosesAt }: Post): string {
  if (isPollClosed || !pollClosesAt) {
    return 'Voting closed';
  }
  const closeTime = formatDateTime(pollClosesAt).replace(/^(Today|Tomorrow)/, (day) =>
    day.toLowerCase(),
  );
  return `Closes ${closeTime}`;
}

export function PollPanel({ post }: { post: Post }) {
  const castVote = useVote(post);
  const isOffline = useIsOffline();
  const percentages = calculatePercentages(post.pollOptions.map((option) => option.voteCount));
  usePollCloseCheck(post);

  return (
    <Column gap="sm">
      <Column gap="sm" role="radiogroup" accessibilityLabel="Poll options">
        {post.pollOptions.map((option, index) => (
          <PollOptionRow
            key={option.id}
            label={option.label}
            percent={percentages[index] ?? 0}
            isSelected={option.id === post.myOptionId}
            isAwaitingVote={!post.isPollClosed && post.myOptionId === null}
            onSelect={post.isPollClosed || isOffline ? undefined : () => castVote(option.id)}
          />
        ))}
      </Column>
      <Text variant="caption" tone="muted">
        {formatCount(countVotes(post.pollOptions), 'vote')} · {formatPollStatus(post)}
      </Text>
      {!post.isPollClosed && <OfflineHint message="Reconnect to vote." />}
    </Column>
  );
}
