import { useState } from 'react';

import { Column } from '@/components/Column';
import { LinkedText } from '@/components/LinkedText';
import { TextLink } from '@/components/TextLink';

import type { Post } from '../postCache';

const FOLDED_LINE_COUNT = 5;
// More than FOLDED_LINE_COUNT lines hold on the widest phone.
const MAX_UNFOLDED_LENGTH = 300;
const MAX_TITLE_LENGTH = 80;

/** An event's short first line is its title. */
function splitTitle({ type, body }: Post): { title?: string; text: string } {
  const [firstLine = '', ...otherLines] = body.split('\n');
  if (type !== 'event' || firstLine.length > MAX_TITLE_LENGTH) {
    return { text: body };
  }
  return { title: firstLine, text: otherLines.join('\n').trim() };
}

export function PostBody({ post, isFoldable }: { post: Post; isFoldable: boolean }) {
  // Holds the ID, so that a recycled row starts folded.
  const [unfoldedPostId, setUnfoldedPostId] = useState<string | null>(null);
  const { title, text } = splitTitle(post);
  const isLong = text.length > MAX_UNFOLDED_LENGTH || text.split('\n').length > FOLDED_LINE_COUNT;
  // Nobody should confirm text that is hidden.
  const canFold = isFoldable && isLong && !post.mustRead;
  const isFolded = canFold && unfoldedPostId !== post.id;

  return (
    <Column gap="xs">
      {title ? <LinkedText text={title} variant="heading" /> : null}
      {text ? (
        <LinkedText
          text={text}
          tone={title ? 'neutral' : 'default'}
          weight={post.type === 'poll' ? 'medium' : undefined}
          numberOfLines={isFolded ? FOLDED_LINE_COUNT : undefined}
          selectable={!isFoldable}
        />
      ) : null}
      {canFold && (
        <TextLink
          label={isFolded ? 'Show more' : 'Show less'}
          onPress={() => setUnfoldedPostId(isFolded ? post.id : null)}
        />
      )}
    </Column>
  );
}
