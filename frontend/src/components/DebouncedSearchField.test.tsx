import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DebouncedSearchField } from './DebouncedSearchField';

jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

test('reports one trimmed query for a run of keystrokes', () => {
  jest.useFakeTimers();
  const onSearch = jest.fn();
  render(<DebouncedSearchField placeholder="Search" onSearch={onSearch} />);
  onSearch.mockClear();

  for (const text of ['l', 'le', 'lease ']) {
    fireEvent.changeText(screen.getByLabelText('Search'), text);
  }
  act(() => jest.runOnlyPendingTimers());

  expect(onSearch.mock.calls).toEqual([['lease']]);
});
