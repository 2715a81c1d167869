import { useIsOffline } from '@/api/useIsOffline';
import { ListGroup } from '@/components/ListGroup';
import { ListScreen } from '@/components/ListScreen';
import { TextLink } from '@/components/TextLink';
import { showErrorToast } from '@/components/ToastHost';
import { getDayOffset } from '@/lib/dates';

import { NotificationRow } from '../components/NotificationRow';
import { NotificationStatusRow } from '../components/NotificationStatusRow';
import { openNotificationPath } from '../openNotificationPath';
import { useNotificationPermission } from '../permission';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
  type AppNotification,
} from '../queries';

function getSectionTitle(createdAt: string): string {
  const dayOffset = getDayOffset(createdAt);
  if (dayOffset >= 0) {
    return 'Today';
  }
  return dayOffset >= -7 ? 'Past week' : 'Earlier';
}

export function NotificationsScreen() {
  const notifications = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const permission = useNotificationPermission();
  const isOffline = useIsOffline();
  const markRead = useMarkNotificationsRead();

  function markAllRead() {
    markRead.mutate({}, { onError: (error) => showErrorToast(error) });
  }

  function openNotification({ id, path, readAt }: AppNotification) {
    // If this request fails, the row simply stays marked as new.
    if (!readAt) {
      markRead.mutate({ ids: [id] });
    }
    openNotificationPath(path);
  }

  return (
    <ListScreen
      title="Notifications"
      subtitle={unreadCount > 0 ? `${unreadCount} new` : undefined}
      actions={
        unreadCount > 0 && (
          <TextLink
            label="Mark read"
            accessibilityLabel="Mark all as read"
            disabled={isOffline || markRead.isPending}
            onPress={markAllRead}
          />
        )
      }
      header={
        permission === 'denied' && (
          <ListGroup>
            <NotificationStatusRow />
          </ListGroup>
        )
      }
      list={notifications}
      isGrouped
      getSectionTitle={({ createdAt }) => getSectionTitle(createdAt)}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
      empty={{
        icon: 'bell',
        title: 'No notifications yet',
        message: 'Announcements, reminders and answers to your questions will appear here.',
      }}
    />
  );
}
