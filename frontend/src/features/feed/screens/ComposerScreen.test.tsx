import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { renderScreen } from '@/testing/renderScreen';
import { getRequests, replyWithError, stubApi } from '@/testing/stubApi';

import { ComposerScreen } from './ComposerScreen';
import { createPost } from '../testing/createPost';

const createBodySchema = z.object({ id: z.string() });

async function renderComposer(role: 'staff' | 'admin' = 'staff') {
  renderScreen(<ComposerScreen />, { profile: { role } });
  await screen.findByRole('button', { name: 'Publish' });
}

async function restartComposer() {
  screen.unmount();
  await renderComposer();
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function failToPublish(body: string) {
  stubApi({ 'POST /posts': replyWithError(503, 'service_unavailable') });
  fireEvent.changeText(screen.getByLabelText('Message'), body);
  pressButton('Publish');
  await screen.findByText(/briefly unavailable/);
}

beforeEach(() => AsyncStorage.clear());

test.each([
  ['staff', 0],
  ['admin', 1],
] as const)('shows a user with role=%s %i pin switches', async (role, expectedCount) => {
  await renderComposer(role);

  expect(screen.queryAllByText('Pin to top')).toHaveLength(expectedCount);
});

test('names every missing field of an event', async () => {
  await renderComposer();
  fireEvent.press(screen.getByRole('radio', { name: 'Event' }));

  pressButton('Publish');

  expect(await screen.findByText('Write something first.')).toBeOnTheScreen();
  expect(screen.getByText('Choose when the event starts.')).toBeOnTheScreen();
  expect(screen.getByText('Choose when the event ends.')).toBeOnTheScreen();
  expect(screen.getByText('Say where the event is.')).toBeOnTheScreen();
});

test('rejects a repeated poll option', async () => {
  await renderComposer();
  fireEvent.press(screen.getByRole('radio', { name: 'Poll' }));
  fireEvent.changeText(screen.getByLabelText('Option 1'), 'Yes');
  fireEvent.changeText(screen.getByLabelText('Option 2'), 'yes ');

  pressButton('Publish');

  expect(await screen.findByText('Each option must be different.')).toBeOnTheScreen();
});

test('offers six poll options at most', async () => {
  await renderComposer();
  fireEvent.press(screen.getByRole('radio', { name: 'Poll' }));

  for (const number of [3, 4, 5, 6]) {
    pressButton('Add an option');
    await screen.findByLabelText(`Option ${number}`);
  }

  expect(screen.queryByText('Add an option')).toBeNull();
});

test('repeats the same request after a failure and a restart', async () => {
  await renderComposer();
  await failToPublish('Signs are in.');
  await restartComposer();

  pressButton('Publish');

  await waitFor(() => expect(getRequests('POST /posts')).toHaveLength(2));
  const [firstRequest, secondRequest] = getRequests('POST /posts');
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

test.each([
  ['service_unavailable', 1],
  ['already_saved', 2],
])('sends an edited retry after code=%s under %i IDs in all', async (code, idCount) => {
  stubApi({ 'POST /posts': replyWithError(503, code) });
  await renderComposer();

  for (const body of ['Signs are in.', 'Signs are in today.']) {
    fireEvent.changeText(screen.getByLabelText('Message'), body);
    pressButton('Publish');
    await screen.findByText(/briefly unavailable|first try/);
  }

  await waitFor(() => expect(getRequests('POST /posts')).toHaveLength(2));
  const ids = getRequests('POST /posts').map(({ body }) => createBodySchema.parse(body).id);
  expect(new Set(ids).size).toBe(idCount);
});

test('starts empty after publishing', async () => {
  stubApi({ 'POST /posts': createPost() });
  await renderComposer();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Signs are in.');
  pressButton('Publish');
  await screen.findByText('Published');

  await restartComposer();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});
