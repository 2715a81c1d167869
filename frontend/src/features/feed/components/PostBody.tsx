import { useState } from 'react';

import { Column } from '@/components/Column';
import { LinkedText } from '@/components/LinkedText';
import { TextLink } from '@/components/TextLink';

import type { Post } from '../postCache';

const COLLAPSED_LINE_COUNT = 5;
// More than COLLAPSED_LINE_COUNT lines hold on the widest phone.
const MAX_UNCOLLAPSED_LENGTH = 300;
const MAX_TITLE_LENGTH = 80;

/** An event's short first line is its title. */
function splitTitle({ type, body }: Post): { title?: string; text: string } {
  const [firstLine = '', ...otherLines] = body.split('\n');
  if (type !== 'event' || firstLine.length > MAX_TITLE_LENGTH) {
    return { text: body };
  }
  return { title: firstLine, text: otherLines.join('\n').trim() };
}

export function PostBody({ post, isCollapsible }: { post: Post; isCollapsible: boolean }) {
  // Holds the ID, so that a recycled row starts collapsed.
  const [expandedPostId, setExpandedPostId] = useState<string | null>(null);
  const { title, text } = splitTitle(post);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  // Nobody should confirm text that is hidden.
  const canCollapse = isCollapsible && isLong && !post.mustRead;
  const isCollapsed = canCollapse && expandedPostId !== post.id;

  return (
    <Column gap="xs">
      {title ? <LinkedText text={title} variant="heading" /> : null}
      {text ? (
        <LinkedText
          text={text}
          tone={title ? 'neutral' : 'default'}
          weight={post.type === 'poll' ? 'medium' : undefined}
          numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
          selectable={!isCollapsible}
        />
      ) : null}
      {canCollapse && (
        <TextLink
          label={isCollapsed ? 'Show more' : 'Show less'}
          onPress={() => setExpandedPostId(isCollapsed ? post.id : null)}
        />
      )}
    </Column>
  );
}
