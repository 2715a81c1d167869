import { Column } from '@/components/Column';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { SectionHeader } from '@/components/SectionHeader';

import { useRecentSearches } from '../recentSearches';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }) {
  const { queries, clearQueries } = useRecentSearches();
  if (queries.length === 0) {
    return null;
  }
  return (
    <Column gap="none">
      <SectionHeader title="Recent" action={{ label: 'Clear', onPress: clearQueries }} />
      <ListGroup>
        {queries.map((query) => (
          <ListItem
            key={query}
            icon="clock"
            tone="neutral"
            title={query}
            onPress={() => onSelect(query)}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
