import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';

import { SelectField } from './SelectField';

const options = ['Marián', 'Ada', 'Ben', 'Cy', 'Dee', 'Eli', 'Fay', 'Gus'].map((label, value) => ({
  label,
  value,
}));

function openSelect(onChange = jest.fn()) {
  renderScreen(<SelectField label="Assignee" options={options} value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Assignee' }));
}

test('reports the chosen value and closes the sheet', () => {
  const onChange = jest.fn();
  openSelect(onChange);

  fireEvent.press(screen.getByRole('radio', { name: 'Ben' }));

  expect(onChange).toHaveBeenCalledWith(2);
  expect(screen.queryByRole('radio')).toBeNull();
});

test('searches regardless of case and accents', () => {
  openSelect();

  fireEvent.changeText(screen.getByLabelText('Search'), 'MARIAN');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Marián');
});
