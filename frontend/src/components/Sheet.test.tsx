import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { renderScreen } from '@/testing/renderScreen';

import { Sheet } from './Sheet';
import { Text } from './Text';
import { useSheetDiscardGuard } from './useSheetDiscardGuard';

const onClose = jest.fn();
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function SheetForm({ hasUnsavedChanges }) {
  useSheetDiscardGuard(hasUnsavedChanges);
  return null;
}

function renderSheet(hasUnsavedChanges: boolean) {
  renderScreen(
    <Sheet isOpen title="Terms" onClose={onClose}>
      <SheetForm hasUnsavedChanges={hasUnsavedChanges} />
    </Sheet>,
  );
}

/** Android offers the press to the newest listener first, until one handles it. */
function pressBackButton() {
  const listeners = addBackListener.mock.calls.map(([, listener]) => listener);
  return act(async () => listeners.reverse().some((listener) => listener()));
}

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Text>Screen content</Text>
      <Sheet isOpen={isOpen} title="Terms" onClose={() => setIsOpen(false)}>
        <Text>Sheet content</Text>
      </Sheet>
    </>
  );
}

test('hides the covered screen from screen readers', () => {
  renderScreen(<ScreenWithSheet />);

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByText('Screen content')).toBeNull();
});

test('returns the screen to screen readers when it closes', async () => {
  renderScreen(<ScreenWithSheet />);

  await pressBackButton();

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});

test('closes on the back button', async () => {
  renderSheet(false);

  await pressBackButton();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('asks before the back button closes it with unsaved input', async () => {
  renderSheet(true);

  await pressBackButton();

  expect(
    screen.getByText('Discard your changes?', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test.each([
  ['Discard', 1],
  ['Keep editing', 0],
])('after Close and "%s" it has closed %i times', async (answer, expectedCloseCount) => {
  renderSheet(true);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  const options = { name: answer, includeHiddenElements: true };
  await act(async () => fireEvent.press(screen.getByRole('button', options)));

  expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
});
