import { router } from 'expo-router';

import { useCurrentProfile } from '@/api/session';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';

import { summarizeToday, type TodayItem } from '../today';

/** Renders nothing when there is nothing to do. */
export function TodayCard({ items = [] }: { items?: readonly TodayItem[] }) {
  const summary = summarizeToday(items, useCurrentProfile().timeZone);
  if (!summary) {
    return null;
  }
  return (
    <Card
      variant="hero"
      isPadded={false}
      accessibilityLabel={`Today: ${summary.title}, ${summary.subtitle}`}
      onPress={() => router.push('/today')}
    >
      <ListItem
        {...summary}
        subtitleLineCount={3}
        trailing={<Icon name="chevron-right" tone="muted" />}
      />
    </Card>
  );
}
