import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';

import { Button } from './Button';
import { useConfirm } from './DialogProvider';

function DeleteButton({ onAnswer }) {
  const confirm = useConfirm();
  const options = { title: 'Delete this post?', confirmLabel: 'Delete post' };
  return <Button label="Delete" onPress={() => confirm(options).then(onAnswer)} />;
}

test.each([
  ['Delete post', true],
  ['Cancel', false],
  ['Close modal', false],
])('a press on "%s" resolves to %s', async (label, expectedAnswer) => {
  const onAnswer = jest.fn();
  renderScreen(<DeleteButton onAnswer={onAnswer} />);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await act(async () => fireEvent.press(screen.getByLabelText(label)));

  expect(onAnswer.mock.calls).toEqual([[expectedAnswer]]);
});
