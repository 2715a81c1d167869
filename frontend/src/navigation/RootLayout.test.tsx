import { act, fireEvent, screen } from '@testing-library/react-native';
import { Slot } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { ServicesContext } from '@/services/ServicesContext';
import { createFakeServices } from '@/testing/fakeServices';

import { RootErrorBoundary } from './RootLayout';

const RENDER_ERROR = new Error('Render failed');

function renderFailingApp() {
  const services = createFakeServices();
  const renderContent = jest.fn(() => {
    throw RENDER_ERROR;
  });
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  renderRouter(
    {
      _layout: { default: () => <Slot />, ErrorBoundary: RootErrorBoundary },
      index: () => renderContent(),
    },
    { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
  );
  return { services, renderContent };
}

test('shows the fallback when a screen throws', () => {
  renderFailingApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('reports the error', () => {
  const { services } = renderFailingApp();

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('renders the screen again on "Try again"', async () => {
  const { renderContent } = renderFailingApp();
  renderContent.mockImplementation(() => <Text>Feed</Text>);

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));

  expect(screen.getByText('Feed')).toBeOnTheScreen();
});
