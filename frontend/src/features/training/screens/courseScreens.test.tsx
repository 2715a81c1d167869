import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';
import { getRequests, stubApi } from '@/testing/stubApi';

import { EditModuleScreen } from './EditModuleScreen';
import { createModule } from '../testing/fixtures';

jest.mock('expo-video', () => require('@/testing/fakeVideo'));

const MODULE_PATH = '/courses/c1/modules/quiz';
const firstQuestion = { prompt: 'First?', options: ['A', 'B', 'C'], correctIndex: 2 };
const secondQuestion = { prompt: 'Second?', options: ['X', 'Y'], correctIndex: 0 };

async function editQuiz(buttonNames: string[]) {
  const module = {
    ...createModule({ id: 'quiz', kind: 'quiz', mediaUrl: null, durationSec: null }),
    questions: [firstQuestion, secondQuestion],
  };
  stubApi({ [`GET ${MODULE_PATH}`]: module, [`PUT ${MODULE_PATH}`]: module });
  renderScreen(<EditModuleScreen />, {
    profile: { role: 'admin' },
    params: { id: 'c1', moduleId: 'quiz' },
  });
  for (const name of [...buttonNames, 'Save module']) {
    fireEvent.press(await screen.findByRole('button', { name }));
  }
}

function expectSavedQuestions(questions: object[]) {
  return waitFor(() =>
    expect(getRequests(`PUT ${MODULE_PATH}`)[0]?.body).toMatchObject({ questions }),
  );
}

test('a moved question keeps its answers and its correct one', async () => {
  await editQuiz(['Move question 2 up']);

  await expectSavedQuestions([secondQuestion, firstQuestion]);
});

test('removing an earlier answer keeps the same answer correct', async () => {
  await editQuiz(['Remove answer 1 of question 1']);

  await expectSavedQuestions([{ options: ['B', 'C'], correctIndex: 1 }, secondQuestion]);
});

test('removing the correct answer blocks saving', async () => {
  await editQuiz(['Remove answer 3 of question 1']);

  expect(await screen.findByText('Check the highlighted fields.')).toBeOnTheScreen();
  expect(getRequests(`PUT ${MODULE_PATH}`)).toEqual([]);
});
