import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { Markdown } from './Markdown';

jest.mock('expo-linking', () => ({ openURL: jest.fn().mockResolvedValue(true) }));

test.each(['https://example.com/policy', 'mailto:help@example.com', 'tel:+13125550100'])(
  'opens a link to %s',
  (url) => {
    render(<Markdown text={`[Contact](${url})`} />);

    fireEvent.press(screen.getByRole('link', { name: 'Contact' }));

    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  },
);

test.each(['javascript:void(0)', 'file:///notes.txt', 'keyhall://admin'])(
  'renders a link to %s as plain text',
  (url) => {
    render(<Markdown text={`[Contact](${url})`} />);

    expect(screen.getByText('Contact')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  },
);

test('renders an image as a link instead of loading it', () => {
  render(<Markdown text="![Floor plan](https://example.com/plan.png)" />);

  expect(screen.getByRole('link', { name: 'Floor plan' })).toBeOnTheScreen();
});
