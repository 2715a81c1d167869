import type { Schemas } from '@/api/types';
import { Column } from '@/components/Column';
import { ListGroup } from '@/components/ListGroup';
import { SectionHeader } from '@/components/SectionHeader';

import { formatGroupTitle, KIND_STYLES } from '../kinds';
import { ResultRow } from './ResultRow';

type ResultGroupProps = { group: Schemas['SearchGroup']; query: string; onSeeAll: () => void };

export function ResultGroup({
  group: { kind, items, hasMore },
  query,
  onSeeAll,
}: ResultGroupProps) {
  const seeAllAction = {
    label: 'See all',
    accessibilityLabel: `See all in ${KIND_STYLES[kind].label}`,
    onPress: onSeeAll,
  };
  return (
    <Column gap={hasMore ? 'none' : 'sm'}>
      <SectionHeader
        title={formatGroupTitle(kind, items[0]?.isApproximate)}
        action={hasMore ? seeAllAction : undefined}
      />
      <ListGroup>
        {items.map((result) => (
          <ResultRow key={result.id} result={result} query={query} />
        ))}
      </ListGroup>
    </Column>
  );
}
