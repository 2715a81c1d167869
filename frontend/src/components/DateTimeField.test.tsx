import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';

import { DateTimeField } from './DateTimeField';

const PICKED_DATE = new Date('2027-03-15T01:30:00Z');

test.each([
  ['datetime', '2027-03-15T01:30:00.000Z'],
  ['date', '2027-03-14'],
  ['time', '20:30'],
] as const)('serializes a %s in the given time zone as %s', (mode, expectedValue) => {
  const onChange = jest.fn();
  renderScreen(
    <DateTimeField
      label="Start"
      mode={mode}
      timeZone="America/Chicago"
      value={null}
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  fireEvent(screen.getByLabelText('Start picker'), 'change', PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('shows a time of day in words', () => {
  renderScreen(<DateTimeField label="Closes" mode="time" value="18:00" onChange={jest.fn()} />);

  expect(screen.getByText('6:00 PM')).toBeOnTheScreen();
});
