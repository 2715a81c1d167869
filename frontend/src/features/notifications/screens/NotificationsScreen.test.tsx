import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';
import { createPage, getRequests, neverReply, replyWithError, stubApi } from '@/testing/stubApi';

import { NotificationsScreen } from './NotificationsScreen';

const MARK_READ = 'POST /notifications/read';
const NOTIFICATION = {
  id: 'notification-1',
  kind: 'booking',
  title: 'Room A in 15 minutes',
  body: 'Today, 2:00 PM',
  path: '/bookings/mine',
  createdAt: '2027-01-10T15:00:00Z',
  readAt: null,
};

beforeEach(() =>
  stubApi({
    'GET /notifications': createPage([NOTIFICATION]),
    'GET /notifications/unread-count': { count: 1 },
    [MARK_READ]: null,
  }),
);

test('a row opens its item', async () => {
  stubApi({ [MARK_READ]: neverReply });
  const { getPath } = renderScreen(<NotificationsScreen />);

  fireEvent.press(await screen.findByText(NOTIFICATION.title));

  await waitFor(() => expect(getPath()).toBe('/bookings/mine'));
});

test('an opened row is marked as read', async () => {
  renderScreen(<NotificationsScreen />);

  fireEvent.press(await screen.findByText(NOTIFICATION.title));

  await waitFor(() => expect(getRequests(MARK_READ)[0]?.body).toEqual({ ids: [NOTIFICATION.id] }));
});

test('rows stay new when "Mark all as read" fails', async () => {
  stubApi({ [MARK_READ]: replyWithError(503, 'service_unavailable') });
  renderScreen(<NotificationsScreen />);

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await screen.findByText(/briefly unavailable/);
  expect(screen.getByText('New')).toBeOnTheScreen();
});
