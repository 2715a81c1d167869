import type { Schemas } from '@/api/types';

import type { Post } from './postCache';

type PollResults = Pick<Post, 'pollOptions' | 'pollClosesAt' | 'pollVersion'>;

export function countVotes(options: readonly Schemas['PollOption'][]): number {
  return options.reduce((sum, option) => sum + option.voteCount, 0);
}

/** Whole percentages that add up to 100 (largest remainder method), or zeros without votes. */
export function calculatePercentages(voteCounts: readonly number[]): number[] {
  const totalCount = voteCounts.reduce((sum, count) => sum + count, 0);
  if (totalCount === 0) {
    return voteCounts.map(() => 0);
  }
  const shares = voteCounts.map((count) => ({
    percent: Math.floor((count * 100) / totalCount),
    remainder: (count * 100) % totalCount,
  }));
  const missingPercent = 100 - shares.reduce((sum, share) => sum + share.percent, 0);
  const roundedUpShares = [...shares]
    .sort((first, second) => second.remainder - first.remainder)
    .slice(0, missingPercent);
  return shares.map((share) => share.percent + Number(roundedUpShares.includes(share)));
}

export function applyVote(post: Post, optionId: string): Post {
  const pollOptions = post.pollOptions.map((option) => ({
    ...option,
    voteCount:
      option.voteCount + Number(option.id === optionId) - Number(option.id === post.myOptionId),
  }));
  return { ...post, pollOptions, myOptionId: optionId };
}

/** Ignores results older than those that `post` has: events and responses arrive in any order. */
export function mergePollResults(post: Post, results: PollResults): Post {
  const { pollOptions, pollClosesAt, pollVersion } = results;
  return pollVersion < post.pollVersion
    ? post
    : { ...post, pollOptions, pollClosesAt, pollVersion };
}
