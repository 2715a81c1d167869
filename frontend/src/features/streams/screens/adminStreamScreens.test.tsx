import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';
import { getRequests, replyWithError, stubApi } from '@/testing/stubApi';

import { ManageStreamScreen } from './ManageStreamScreen';
import { RecordingFormScreen } from './RecordingFormScreen';
import { createStream } from '../testing/createStream';

jest.mock('expo-video', () => jest.requireActual('@/testing/fakeVideo'));

const stream = createStream({ status: 'scheduled', startedAt: null });
const STREAM_PATH = `/streams/${stream.id}`;
const RENDER_OPTIONS = { profile: { role: 'admin' }, params: { id: stream.id } } as const;

beforeEach(() => {
  stubApi({ [`GET ${STREAM_PATH}`]: stream, [`PUT ${STREAM_PATH}/recording`]: stream });
});

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function enterRecordingLink(link: string) {
  renderScreen(<RecordingFormScreen />, RENDER_OPTIONS);
  fireEvent.press(await screen.findByRole('radio', { name: 'Use a link' }));
  fireEvent.changeText(screen.getByLabelText('Video link'), link);
}

test('going live beside another live stream says what to do', async () => {
  stubApi({ [`POST ${STREAM_PATH}/start`]: replyWithError(409, 'another_stream_live') });
  renderScreen(<ManageStreamScreen />, RENDER_OPTIONS);

  await pressButton('Go live');
  await pressButton('Go live now');

  expect(await screen.findByText('Another stream is live. End that one first.')).toBeOnTheScreen();
});

test('a link whose video has not loaded is not published', async () => {
  await enterRecordingLink('https://video.example.com/share/1');

  await pressButton('Publish');

  expect(await screen.findByText(/has to load below/)).toBeOnTheScreen();
  expect(getRequests(`PUT ${STREAM_PATH}/recording`)).toEqual([]);
});

test('a link typed without https:// is published once its video has loaded', async () => {
  await enterRecordingLink('video.example.com/meeting.mp4');
  await screen.findByText('Length: 1:40');

  await pressButton('Publish');

  await waitFor(() =>
    expect(getRequests(`PUT ${STREAM_PATH}/recording`)[0]?.body).toEqual({
      recordingUrl: 'https://video.example.com/meeting.mp4',
    }),
  );
});
