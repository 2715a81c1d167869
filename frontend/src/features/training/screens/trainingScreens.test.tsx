import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getAccountStorageKey } from '@/api/accountStorage';
import { getLatestPlayer } from '@/testing/fakeVideo';
import { renderScreen } from '@/testing/renderScreen';
import { createPage, getRequests, neverReply, replyWithError, stubApi } from '@/testing/stubApi';

import { AssignmentScreen } from './AssignmentScreen';
import { ModuleScreen } from './ModuleScreen';
import { TrainingScreen } from './TrainingScreen';
import { ProgressSync } from '../components/ProgressSync';
import type { LearnerModule } from '../queries';
import { createAssignment, createModule } from '../testing/fixtures';

jest.mock('expo-video', () => require('@/testing/fakeVideo'));

const profile = { id: 'learner' };
const quizModule = createModule({ id: 'quiz', kind: 'quiz', durationSec: null, questionCount: 2 });
const failedAttempt = { score: 50, passed: false, correctCount: 1, questionCount: 2, passMark: 80 };

function renderModule(module: LearnerModule) {
  const assignment = createAssignment({ modules: [module] });
  stubApi({
    'GET /assignments/a1': assignment,
    'PUT /progress': { assignment, attempt: failedAttempt },
    'GET /assignments/a1/quizzes/quiz': {
      revision: 1,
      questions: ['First?', 'Second?'].map((prompt) => ({ prompt, options: ['Yes', 'No'] })),
    },
    'POST /media/m1/link': { url: '/media/m1/content?signature=s' },
  });
  return renderScreen(
    <>
      <ProgressSync />
      <ModuleScreen />
    </>,
    { profile, params: { id: 'a1', moduleId: module.id }, isStacked: true },
  );
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function answerQuiz() {
  fireEvent.press(await screen.findByRole('radio', { name: 'Yes' }));
  await pressButton('Next question');
  fireEvent.press(screen.getByRole('radio', { name: 'No' }));
  await pressButton('Submit answers');
}

function getReports() {
  return getRequests('PUT /progress').map(({ body }) => body);
}

test('the tab explains an empty list', async () => {
  stubApi({ 'GET /assignments': createPage([]), 'GET /training-summary': { courseCount: 0 } });
  renderScreen(<TrainingScreen />);

  expect(await screen.findByText('No courses assigned')).toBeOnTheScreen();
});

test('Continue opens the first unfinished module', async () => {
  const modules = [createModule({ done: true }), quizModule];
  stubApi({ 'GET /assignments/a1': createAssignment({ modules }) });
  const { getPath } = renderScreen(<AssignmentScreen />, { profile, params: { id: 'a1' } });

  await pressButton('Continue');

  expect(getPath()).toBe('/assignments/a1/modules/quiz');
});

test('a video resumes at its stored position', async () => {
  renderModule(createModule({ resumePosition: 42 }));

  await screen.findByRole('button', { name: 'Resume at 0:42' });

  expect(getLatestPlayer().currentTime).toBe(42);
});

test('a video reports the played interval without the skipped part', async () => {
  renderModule(createModule());
  await pressButton('Play');
  const player = getLatestPlayer();

  player.advanceBy(1);
  player.seekBy(80);
  player.advanceBy(0.5);
  act(() => player.pause());

  await waitFor(() =>
    expect(getReports()).toMatchObject([{ watchedIntervals: [{ start: 0, end: 1 }] }]),
  );
});

test('a video pauses when another screen covers it', async () => {
  renderModule(createModule());
  await pressButton('Play');

  act(() => router.push('/notifications'));

  expect(getLatestPlayer().playing).toBe(false);
});

test('a done video keeps its Pause button while it plays', async () => {
  renderModule(createModule({ done: true }));
  await screen.findByLabelText('Advertising rules');

  act(() => getLatestPlayer().play());

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a done video shows no partial percentage', async () => {
  renderModule(createModule({ done: true, watchedSec: 99 }));

  expect(await screen.findByText('Watched')).toBeOnTheScreen();
});

test('the password in a video link is sent as a header', async () => {
  renderModule(createModule({ mediaUrl: 'https://learner:secret@videos.example/lesson.mp4' }));

  await screen.findByRole('button', { name: 'Play' });

  expect(getLatestPlayer().source).toEqual({
    uri: 'https://videos.example/lesson.mp4',
    headers: { Authorization: `Basic ${btoa('learner:secret')}` },
  });
});

test('progress stored before a restart is sent until it is accepted', async () => {
  const report = {
    assignmentId: 'a1',
    moduleId: 'video',
    watchedIntervals: [{ start: 0, end: 9 }],
  };
  await AsyncStorage.setItem(
    getAccountStorageKey(profile.id, 'training-progress'),
    JSON.stringify({ state: { reports: [report] }, version: 0 }),
  );
  stubApi({ 'PUT /progress': replyWithError(503, 'service_unavailable') });
  renderScreen(<ProgressSync />, { profile });
  await waitFor(() => expect(getReports()).toHaveLength(1));

  stubApi({ 'PUT /progress': { assignment: createAssignment() } });
  await waitFor(() => expect(getReports()).toHaveLength(2), { timeout: 10_000 });
  await act(() => jest.advanceTimersByTimeAsync(20_000));

  expect(getReports()).toEqual([report, report]);
});

test.each([
  [2, false],
  [3, true],
])('page %i of a three-page document reports done=%s', async (page, done) => {
  renderModule(createModule({ kind: 'document', title: 'Handout', mediaUrl: '/media/m1' }));

  const viewer = await screen.findByLabelText('Handout');
  fireEvent(viewer, 'message', JSON.stringify({ type: 'page', page, pageCount: 3 }));

  await waitFor(() => expect(getReports()).toMatchObject([{ done, resumePosition: page }]));
});

test('a damaged document says so', async () => {
  renderModule(createModule({ kind: 'document', title: 'Handout', mediaUrl: '/media/m1' }));

  const viewer = await screen.findByLabelText('Handout');
  fireEvent(viewer, 'message', JSON.stringify({ type: 'error', reason: 'invalid' }));

  expect(screen.getByText('This document can’t be opened')).toBeOnTheScreen();
});

test('a failed quiz can be retaken from its first question', async () => {
  renderModule(quizModule);
  await answerQuiz();
  await screen.findByText('Not passed');

  await pressButton('Try again');

  expect(await screen.findByText('First?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next question' })).toBeDisabled();
});

test('a failed quiz leads back to its course', async () => {
  const { getPath } = renderModule(quizModule);
  await answerQuiz();

  await pressButton('Review the course');

  expect(getPath()).toBe('/assignments/a1');
});

test('a quiz stays open while its answers are being sent', async () => {
  renderModule(quizModule);
  stubApi({ 'PUT /progress': neverReply });
  await answerQuiz();
  await waitFor(() => expect(getReports()).toHaveLength(1));

  act(() => router.replace('/'));

  expect(await screen.findByText('Still saving. One moment.')).toBeOnTheScreen();
});

test('a failed submission is repeated with the same attempt ID and answers', async () => {
  renderModule(quizModule);
  stubApi({ 'PUT /progress': replyWithError(503, 'service_unavailable') });
  await answerQuiz();
  await screen.findByText(/briefly unavailable/);

  await pressButton('Submit answers');

  await waitFor(() => expect(getReports()).toHaveLength(2));
  expect(getReports()[0]).toMatchObject({ answers: [0, 1] });
  expect(getReports()[1]).toEqual(getReports()[0]);
});
