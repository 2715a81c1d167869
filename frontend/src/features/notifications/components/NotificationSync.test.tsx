import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useIsSignedIn, signOut } from '@/api/session';
import { createFakeServices } from '@/testing/fakeServices';
import { renderScreen } from '@/testing/renderScreen';
import { failWithNetworkError, getRequests, stubApi } from '@/testing/stubApi';

import { NotificationBell } from './NotificationBell';
import { NotificationStatusRow } from './NotificationStatusRow';
import { NotificationSync } from './NotificationSync';

const REGISTER_ROUTE = 'PUT /me/push-token';

let services: ReturnType<typeof createFakeServices>;

function SignedInSync() {
  return (
    useIsSignedIn() && (
      <>
        <NotificationSync />
        <NotificationBell />
        <NotificationStatusRow />
      </>
    )
  );
}

const renderSync = () => renderScreen(<SignedInSync />, { services });
const getRegisteredTokens = () => getRequests(REGISTER_ROUTE).map(({ body }) => body.token);

async function returnToForeground() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(100);
  });
}

beforeEach(() => {
  services = createFakeServices();
  stubApi({
    [REGISTER_ROUTE]: null,
    'GET /notifications/unread-count': { count: 1 },
    'POST /notifications/read': null,
  });
});

describe('push registration', () => {
  test('asks a new user, then registers the device', async () => {
    services.notifications.getPermission.mockResolvedValue('undetermined');

    renderSync();

    await waitFor(() => expect(getRegisteredTokens()).toEqual(['device-token']));
    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('neither asks nor registers after a refusal', async () => {
    services.notifications.getPermission.mockResolvedValue('denied');

    renderSync();

    await screen.findByText('Notifications off');
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
    expect(getRegisteredTokens()).toEqual([]);
  });

  test('repeats a failed registration until it succeeds', async () => {
    stubApi({ [REGISTER_ROUTE]: failWithNetworkError });
    renderSync();
    await waitFor(() => expect(getRegisteredTokens()).toHaveLength(1));
    stubApi({ [REGISTER_ROUTE]: null });

    await returnToForeground();
    await returnToForeground();

    expect(getRegisteredTokens()).toHaveLength(2);
  });

  test('registers a rotated token', async () => {
    renderSync();
    await waitFor(() => expect(getRegisteredTokens()).toHaveLength(1));
    const [[rotateToken]] = services.notifications.subscribeToDeviceToken.mock.calls;

    act(() => rotateToken({ value: 'rotated-token', platform: 'ios' }));

    await waitFor(() => expect(getRegisteredTokens()).toContain('rotated-token'));
  });

  test('unregisters the device at sign-out', async () => {
    renderSync();
    await screen.findByText('Notifications on');

    await act(signOut);

    expect(services.notifications.unregisterDevice).toHaveBeenCalledTimes(1);
  });
});

describe('the status row', () => {
  beforeEach(() => services.notifications.getPermission.mockResolvedValue('denied'));

  test('opens the system settings', async () => {
    renderSync();

    fireEvent.press(await screen.findByText('Notifications off'));

    expect(services.notifications.openSystemSettings).toHaveBeenCalled();
  });

  test('rechecks the permission on return', async () => {
    renderSync();
    await screen.findByText('Notifications off');
    services.notifications.getPermission.mockResolvedValue('granted');

    await returnToForeground();

    expect(await screen.findByText('Notifications on')).toBeOnTheScreen();
  });
});

test.each([
  ['/posts/1', '/posts/1'],
  ['https://example.test', '/notifications'],
  ['//example.test', '/notifications'],
  [undefined, '/notifications'],
])('a tapped push with path %s opens %s', async (path, expectedPath) => {
  const { getPath } = renderSync();
  await screen.findByText('Notifications on');
  const [[tapNotification]] = services.notifications.subscribeToTaps.mock.calls;

  act(() => tapNotification({ path }));

  expect(getPath()).toBe(expectedPath);
});

test('a tapped push marks its notification as read', async () => {
  renderSync();
  await screen.findByText('Notifications on');
  const [[tapNotification]] = services.notifications.subscribeToTaps.mock.calls;

  act(() => tapNotification({ path: '/posts/1' }));

  await waitFor(() =>
    expect(getRequests('POST /notifications/read')[0]?.body).toEqual({ path: '/posts/1' }),
  );
});

test('the bell counts a notification that arrives', async () => {
  const { emitSocketEvent } = renderSync();
  await screen.findByText('1', { includeHiddenElements: true });
  stubApi({ 'GET /notifications/unread-count': { count: 2 } });

  emitSocketEvent('notifications:changed', {});

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Notifications' })).toHaveAccessibilityValue({
      text: '2 new',
    }),
  );
});
