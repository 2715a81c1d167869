import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ApiError } from '@/api/errors';
import { renderScreen } from '@/testing/renderScreen';
import { neverReply } from '@/testing/stubApi';

import { FormNumberField } from './FormNumberField';
import { FormScreen } from './FormScreen';
import { FormTextField } from './FormTextField';
import { navigateBack } from './PageHeader';

const schema = z.object({
  name: z.string().min(1, 'Enter a name.'),
  capacity: z.number().nullable(),
});

function SpaceForm({ saveSpace }: { saveSpace: (values: object) => Promise<unknown> }) {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', capacity: null },
  });
  const mutation = useMutation({ mutationFn: (values: object) => saveSpace(values) });
  return (
    <FormScreen
      title="New space"
      form={form}
      mutation={mutation}
      submitLabel="Save"
      errorMessages={{ cell_taken: 'That cell is in use.' }}
      onSubmit={(values) => mutation.mutate(values, { onSuccess: navigateBack })}
    >
      <FormTextField control={form.control} name="name" label="Name" />
      <FormNumberField control={form.control} name="capacity" label="Capacity" />
    </FormScreen>
  );
}

function renderEditedForm(saveSpace = jest.fn().mockResolvedValue({})) {
  const { getPath } = renderScreen(<SpaceForm saveSpace={saveSpace} />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Room A');
  return { getPath, saveSpace };
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('submits a number field as a number', async () => {
  const { saveSpace } = renderEditedForm();

  fireEvent.changeText(screen.getByLabelText('Capacity'), '12');
  pressButton('Save');

  await waitFor(() => expect(saveSpace).toHaveBeenCalledWith({ name: 'Room A', capacity: 12 }));
});

test('shows the field error of the server beside its field', async () => {
  const error = new ApiError('invalid_input', { fields: { name: 'This name is in use.' } });
  renderEditedForm(jest.fn().mockRejectedValue(error));

  pressButton('Save');

  expect(await screen.findByText('This name is in use.')).toBeOnTheScreen();
});

test('shows the message of the feature for an error code', async () => {
  renderEditedForm(jest.fn().mockRejectedValue(new ApiError('cell_taken')));

  pressButton('Save');

  expect(await screen.findByText('That cell is in use.')).toBeOnTheScreen();
});

test('submits again after a failure', async () => {
  const { saveSpace } = renderEditedForm(jest.fn().mockRejectedValue(new ApiError('cell_taken')));
  pressButton('Save');
  await screen.findByText('That cell is in use.');

  pressButton('Save');

  await waitFor(() => expect(saveSpace).toHaveBeenCalledTimes(2));
});

test('asks before discarding unsaved input', async () => {
  const { getPath } = renderEditedForm();

  pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(getPath()).toBe('/screen');
});

test('leaves once the discard is confirmed', async () => {
  const { getPath } = renderEditedForm();
  pressButton('Back');

  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(getPath()).toBe('/'));
});

test('asks before discarding input whose save failed', async () => {
  renderEditedForm(jest.fn().mockRejectedValue(new ApiError('cell_taken')));
  pressButton('Save');
  await screen.findByText('That cell is in use.');

  pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('stays open until a save has ended, because it may still fail', async () => {
  const { getPath } = renderEditedForm(jest.fn(neverReply));
  pressButton('Save');
  await screen.findByLabelText('Loading');

  pressButton('Back');

  expect(await screen.findByText('Still saving. One moment.')).toBeOnTheScreen();
  expect(getPath()).toBe('/screen');
});

test('leaves after a slow save', async () => {
  const saveSlowly = () => new Promise((resolve) => setTimeout(resolve, 500));
  const { getPath } = renderEditedForm(jest.fn(saveSlowly));

  pressButton('Save');

  await screen.findByLabelText('Loading');
  await waitFor(() => expect(getPath()).toBe('/'));
});

test('leaves without asking after a save', async () => {
  const { getPath } = renderEditedForm();

  pressButton('Save');

  await waitFor(() => expect(getPath()).toBe('/'));
});
