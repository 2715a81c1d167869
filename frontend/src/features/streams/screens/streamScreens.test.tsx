import { act, fireEvent, screen } from '@testing-library/react-native';

import { getLatestPlayer } from '@/testing/fakeVideo';
import { renderScreen } from '@/testing/renderScreen';
import { createPage, stubApi } from '@/testing/stubApi';

import { StreamScreen } from './StreamScreen';
import { StreamsScreen } from './StreamsScreen';
import { LiveBanner } from '../components/LiveBanner';
import { createLines, createStream } from '../testing/createStream';

jest.mock('expo-video', () => jest.requireActual('@/testing/fakeVideo'));

const liveStream = createStream();
const { id, title } = liveStream;

async function renderLiveStream() {
  stubApi({ [`GET /streams/${id}`]: liveStream });
  renderScreen(<StreamScreen />, { params: { id } });
  await screen.findByLabelText(title);
}

async function renderRecording(params = {}) {
  const recordingUrl = 'https://video.example.com/meeting.mp4';
  stubApi({
    [`GET /streams/${id}`]: createStream({ status: 'archived', recordingUrl }),
    [`GET /streams/${id}/transcript`]: { lines: createLines(['Welcome.', 'Verify each wire.']) },
  });
  renderScreen(<StreamScreen />, { params: { id, ...params } });
  await screen.findByLabelText(title);
}

describe('live stream', () => {
  test('plays with the viewer’s own password', async () => {
    await renderLiveStream();

    expect(getLatestPlayer().source).toEqual({
      uri: 'https://live.example.com/index.m3u8',
      headers: { Authorization: `Basic ${btoa('viewer:secret')}` },
    });
  });

  test('plays again on Retry after an error', async () => {
    await renderLiveStream();
    getLatestPlayer().emit('statusChange', { status: 'error' });
    expect(screen.getByText('The stream dropped')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await screen.findByLabelText(title);
    expect(getLatestPlayer().playing).toBe(true);
  });

  test('counts endless buffering as a drop', async () => {
    await renderLiveStream();

    getLatestPlayer().emit('statusChange', { status: 'loading' });
    act(() => jest.advanceTimersByTime(20_000));

    expect(screen.getByText('The stream dropped')).toBeOnTheScreen();
  });

  test('says that it has ended in Live & archive', async () => {
    stubApi({ 'GET /streams/current': { stream: liveStream }, 'GET /streams': createPage([]) });
    const { emitSocketEvent } = renderScreen(<StreamsScreen />);
    await screen.findByLabelText(title);

    stubApi({ 'GET /streams/current': { stream: null }, 'GET /streams': createPage([]) });
    emitSocketEvent('stream:ended', { streamId: id, title });

    expect(await screen.findByText('This stream has ended')).toBeOnTheScreen();
  });

  test('opens from its banner', async () => {
    stubApi({ 'GET /streams/current': { stream: liveStream } });
    const { getPath } = renderScreen(<LiveBanner />);

    fireEvent.press(await screen.findByRole('button', { name: `Live now: ${title}` }));

    expect(getPath()).toBe(`/streams/${id}`);
  });
});

describe('recording', () => {
  test('starts at the second of the link', async () => {
    await renderRecording({ at: '65' });

    expect(getLatestPlayer()).toMatchObject({ currentTime: 65, playing: true });
  });

  test('plays from a tapped line', async () => {
    await renderRecording();

    fireEvent.press(await screen.findByRole('button', { name: /Verify each wire/ }));

    expect(getLatestPlayer().currentTime).toBe(10);
  });

  test('resumes at its position after a failure', async () => {
    await renderRecording();
    getLatestPlayer().advanceBy(42);
    getLatestPlayer().emit('statusChange', { status: 'error' });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await screen.findByLabelText(title);
    expect(getLatestPlayer().currentTime).toBe(42);
  });
});
