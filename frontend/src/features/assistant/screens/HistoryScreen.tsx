import { router } from 'expo-router';

import { ListItem } from '@/components/ListItem';
import { ListScreen } from '@/components/ListScreen';
import { formatDateTime, getDayOffset } from '@/lib/dates';

import { openChat } from '../chatStore';
import { useSessions } from '../queries';

function getPeriodTitle(instant: string): string {
  const dayOffset = getDayOffset(instant);
  if (dayOffset >= 0) {
    return 'Today';
  }
  return dayOffset >= -7 ? 'Past 7 days' : 'Earlier';
}

function showChat(sessionId: string) {
  openChat(sessionId);
  router.dismissTo('/assistant');
}

export function HistoryScreen() {
  return (
    <ListScreen
      title="History"
      list={useSessions()}
      isGrouped
      getSectionTitle={(session) => getPeriodTitle(session.lastQuestionAt ?? session.createdAt)}
      renderItem={({ id, title, isEscalated, lastQuestionAt, createdAt }) => (
        <ListItem
          title={title}
          subtitle={`${formatDateTime(lastQuestionAt ?? createdAt)}${isEscalated ? ' · Escalated' : ''}`}
          icon={isEscalated ? 'users' : 'message-square'}
          tone={isEscalated ? 'warning' : 'success'}
          onPress={() => showChat(id)}
        />
      )}
      empty={{
        icon: 'clock',
        title: 'No chats yet',
        message: 'Your conversations with the assistant are kept here.',
      }}
    />
  );
}
