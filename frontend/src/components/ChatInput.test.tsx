import { fireEvent, screen } from '@testing-library/react-native';

import { goOffline, renderScreen } from '@/testing/renderScreen';

import { ChatInput } from './ChatInput';

const typeText = (text: string) => fireEvent.changeText(screen.getByLabelText('Message'), text);
const getSendButton = () => screen.getByRole('button', { name: 'Send' });

test('sends the trimmed text and clears the input', () => {
  const onSend = jest.fn();
  renderScreen(<ChatInput placeholder="Message" onSend={onSend} />);

  typeText('  Hello ');
  fireEvent.press(getSendButton());

  expect(onSend).toHaveBeenCalledWith('Hello');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('restores the text when onSend resolves to false', async () => {
  renderScreen(<ChatInput placeholder="Message" onSend={async () => false} />);

  typeText('Hello');
  fireEvent.press(getSendButton());

  expect(await screen.findByDisplayValue('Hello')).toBeOnTheScreen();
});

test.each([
  ['blank', '   '],
  ['over the limit', 'abcdef'],
])('disables Send for text that is %s', (_description, text) => {
  renderScreen(<ChatInput placeholder="Message" onSend={jest.fn()} characterLimit={5} />);

  typeText(text);

  expect(getSendButton()).toBeDisabled();
});

test('disables Send offline and keeps the text', () => {
  renderScreen(<ChatInput placeholder="Message" onSend={jest.fn()} />);

  typeText('Hello');
  goOffline();

  expect(getSendButton()).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});
