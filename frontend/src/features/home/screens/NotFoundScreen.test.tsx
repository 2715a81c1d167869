import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';

import { NotFoundScreen } from './NotFoundScreen';

test('leads back to the feed', () => {
  const { getPath } = renderScreen(<NotFoundScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Go to the feed' }));

  expect(getPath()).toBe('/');
});
