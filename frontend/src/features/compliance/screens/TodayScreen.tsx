import { router } from 'expo-router';

import { useCurrentProfile } from '@/api/session';
import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { Notice } from '@/components/Notice';
import { toZonedTime } from '@/lib/dates';

import { countUnlistedItems, describeItem } from '../today';
import { useToday } from '../useToday';

export function TodayScreen() {
  const { timeZone } = useCurrentProfile();
  const today = useToday();
  const items = today.data ?? [];
  const unlistedCount = countUnlistedItems(items);

  return (
    <ListScreen
      title="Today"
      subtitle={toZonedTime(new Date(), timeZone).format('dddd, MMMM D')}
      list={{ ...today, items }}
      header={
        unlistedCount > 0 && (
          <Notice message={`${unlistedCount} more appear as you finish these.`} />
        )
      }
      isGrouped
      getSectionTitle={(item) => describeItem(item, timeZone).sectionTitle}
      renderItem={(item) => {
        const { detail, icon, tone, href } = describeItem(item, timeZone);
        return (
          <ListItem
            title={item.title}
            subtitle={detail}
            icon={icon}
            tone={tone}
            onPress={() => router.push(href)}
          />
        );
      }}
      empty={{
        icon: 'check-circle',
        tone: 'success',
        title: 'You’re all caught up',
        message: 'Bookings, training, must-reads and license reminders appear here.',
      }}
    />
  );
}
