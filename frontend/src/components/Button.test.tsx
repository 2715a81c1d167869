import { screen } from '@testing-library/react-native';

import { goOffline, renderScreen } from '@/testing/renderScreen';

import { Button } from './Button';

test('is disabled and explained offline when it requires a connection', () => {
  renderScreen(<Button label="Vote" onPress={jest.fn()} requiresConnection />);

  goOffline();

  expect(screen.getByRole('button', { name: 'Vote' })).toBeDisabled();
  expect(screen.getByText('Reconnect to do this.')).toBeOnTheScreen();
});

test('stays enabled offline by default', () => {
  renderScreen(<Button label="Copy" onPress={jest.fn()} />);

  goOffline();

  expect(screen.getByRole('button', { name: 'Copy' })).toBeEnabled();
});

test('is disabled while loading', () => {
  renderScreen(<Button label="Save" onPress={jest.fn()} isLoading />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
