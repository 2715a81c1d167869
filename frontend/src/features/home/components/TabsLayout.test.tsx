import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { configureApi } from '@/api/config';
import { createQueryClient } from '@/api/queryClient';
import type { Profile } from '@/api/session';
import { useSessionStore } from '@/api/sessionStore';
import { createProfile } from '@/testing/createProfile';
import { createFakeServices } from '@/testing/fakeServices';

import { TabsLayout } from './TabsLayout';

function renderTabs(role: Profile['role'], initialUrl = '/') {
  const queryClient = createQueryClient();
  const EmptyScreen = () => null;
  configureApi(createFakeServices());
  useSessionStore.setState({ profile: createProfile({ role }) });
  return renderRouter(
    { _layout: TabsLayout, index: EmptyScreen, admin: EmptyScreen, more: EmptyScreen },
    {
      initialUrl,
      wrapper: ({ children }) => (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      ),
    },
  );
}

function getTabLabels() {
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

test('shows the tabs that have a route, in display order', () => {
  renderTabs('admin');

  expect(getTabLabels()).toEqual(['Feed', 'More', 'Admin']);
});

test('hides the Admin tab from staff', () => {
  renderTabs('staff');

  expect(getTabLabels()).toEqual(['Feed', 'More']);
});

test('redirects an agent from the Admin tab to the feed', () => {
  const router = renderTabs('agent', '/admin');

  expect(router.getPathname()).toBe('/');
});

test('opens a tab on press', () => {
  const router = renderTabs('agent');

  fireEvent.press(screen.getByRole('tab', { name: 'More' }));

  expect(router.getPathname()).toBe('/more');
});
