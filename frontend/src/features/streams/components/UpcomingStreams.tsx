import { router } from 'expo-router';
import { useState } from 'react';

import type { PagedList } from '@/api/paging';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';

import { formatStreamDate } from '../labels';
import type { StreamListItem } from '../queries';

const INITIAL_ROW_COUNT = 3;

export function UpcomingStreams({ list }: { list: PagedList<StreamListItem> }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const streams = isExpanded ? list.items : list.items.slice(0, INITIAL_ROW_COUNT);
  const hasMore = streams.length < list.items.length || list.hasNextPage;

  return (
    <ListGroup title="Coming up">
      {streams.map((stream) => (
        <ListItem
          key={stream.id}
          icon="calendar"
          tone="info"
          title={stream.title}
          subtitle={formatStreamDate(stream)}
          onPress={() => router.push(`/streams/${stream.id}`)}
        />
      ))}
      {hasMore && (
        <ListItem
          icon="chevron-down"
          title="Show more"
          hasChevron={false}
          onPress={() => (isExpanded ? list.loadNextPage() : setIsExpanded(true))}
        />
      )}
    </ListGroup>
  );
}
