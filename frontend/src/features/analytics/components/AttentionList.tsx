import { router } from 'expo-router';

import type { Schemas } from '@/api/types';
import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';

import { listAttentionItems } from '../attentionItems';

export function AttentionList({ dashboard }: { dashboard: Schemas['AdminDashboard'] }) {
  const items = listAttentionItems(dashboard);
  return (
    <ListGroup title="Needs attention">
      {items.map(({ title, subtitle, icon, tone, href }) => (
        <ListItem
          key={icon}
          leading={<IconCircle icon={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
          onPress={() => router.push(href)}
        />
      ))}
      {items.length === 0 && (
        <ListItem
          icon="check"
          tone="success"
          title="All clear"
          subtitle="Nothing is waiting for you"
        />
      )}
    </ListGroup>
  );
}
