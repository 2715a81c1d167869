import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { z } from 'zod';

import * as MessageBubbleModule from '@/components/MessageBubble';
import { goOffline, renderScreen } from '@/testing/renderScreen';
import {
  createPage,
  getRequests,
  neverReply,
  replyWithError,
  stubApi,
  type StubbedRequest,
} from '@/testing/stubApi';

import { ThreadScreen } from './ThreadScreen';
import { MessageSync } from '../components/MessageSync';
import { createConversation, createMessage, OWN_ID, PEER } from '../testing/fixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const LIST = 'GET /conversations/1/messages';
const SEND = 'POST /conversations/1/messages';
const MARK_READ = 'PUT /conversations/1/read-position';
const UNAVAILABLE = replyWithError(503, 'service_unavailable');

const sendBodySchema = z.object({ id: z.string(), text: z.string() });
const readBodySchema = z.object({ sequence: z.number() });

function stubMessages(...sequences: number[]) {
  stubApi({ [LIST]: createPage(sequences.map((sequence) => createMessage(sequence))) });
}

function acceptMessage({ body }: StubbedRequest) {
  return createMessage(2, { ...sendBodySchema.parse(body), senderId: OWN_ID });
}

function getBodies(route: string) {
  return getRequests(route).map(({ body }) => body);
}

async function openThread(params = {}) {
  const result = renderScreen(
    <>
      <MessageSync />
      <ThreadScreen />
    </>,
    { params: { id: '1', ...params } },
  );
  await screen.findByText('Message 1');
  return result;
}

async function typeText(text: string) {
  fireEvent.changeText(await screen.findByPlaceholderText('Message'), text);
}

async function sendText(text: string) {
  await typeText(text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

function restartApp() {
  screen.unmount();
  return openThread();
}

beforeEach(() => {
  stubMessages(1);
  stubApi({
    'GET /conversations/1': createConversation(),
    [SEND]: acceptMessage,
    [MARK_READ]: ({ body }) => ({
      conversationId: '1',
      profileId: OWN_ID,
      readSequence: readBodySchema.parse(body).sequence,
      unreadCount: 0,
    }),
  });
});

afterEach(() => focusManager.setFocused(undefined));

describe('sending', () => {
  test('shows a message as sending before the server answers', async () => {
    stubApi({ [SEND]: neverReply });
    await openThread();

    await sendText('On my way');

    expect(await screen.findByText('Sending')).toBeOnTheScreen();
    expect(screen.getByText('On my way')).toBeOnTheScreen();
  });

  test('holds a second message until the first has settled', async () => {
    stubApi({ [SEND]: neverReply });
    await openThread();

    await sendText('First');
    await sendText('Second');

    await waitFor(() => expect(screen.getAllByText('Sending')).toHaveLength(2));
    expect(getBodies(SEND)).toMatchObject([{ text: 'First' }]);
  });

  test('retries a failed message under the same id after a restart', async () => {
    stubApi({ [SEND]: UNAVAILABLE });
    await openThread();
    await sendText('On my way');
    await screen.findByText('Not sent');
    await restartApp();
    stubApi({ [SEND]: acceptMessage });

    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

    await screen.findByText('Sent');
    const [firstBody, secondBody] = getBodies(SEND);
    expect(secondBody).toEqual(firstBody);
    expect(screen.getAllByText('On my way')).toHaveLength(1);
  });

  test('offers Retry for a message that a restart interrupted', async () => {
    stubApi({ [SEND]: neverReply });
    await openThread();
    await sendText('On my way');
    await screen.findByText('Sending');

    await restartApp();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('keeps typed text across a restart', async () => {
    await openThread();
    await typeText('Half a thought');

    await restartApp();

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('disables Send offline and says why', async () => {
    await openThread();
    await typeText('On my way');

    goOffline();

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText(/Reconnect to send/)).toBeOnTheScreen();
  });

  test('replaces the input with the reason when the peer is deactivated', async () => {
    stubApi({ 'GET /conversations/1': createConversation({ peer: { ...PEER, active: false } }) });

    await openThread();

    expect(await screen.findByText(/account is deactivated/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  });
});

describe('receiving', () => {
  test('shows the next message without reloading the thread', async () => {
    const { emitSocketEvent } = await openThread();

    emitSocketEvent('message:new', createMessage(2));

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
    expect(getRequests(LIST)).toHaveLength(1);
  });

  test('loads a message whose event was missed', async () => {
    const { emitSocketEvent } = await openThread();
    stubMessages(3, 2, 1);

    emitSocketEvent('message:new', createMessage(3));

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  });

  test('marks nothing read beyond a missing message', async () => {
    const { emitSocketEvent } = await openThread();
    stubApi({ [LIST]: replyWithError(429, 'rate_limited') });

    emitSocketEvent('message:new', createMessage(3));

    await screen.findByText(/Couldn’t refresh/);
    expect(getBodies(MARK_READ)).toEqual([]);
  });

  test('marks a message read only once the app is in the foreground', async () => {
    const { emitSocketEvent } = await openThread();
    act(() => focusManager.setFocused(false));
    stubMessages(2, 1);
    emitSocketEvent('message:new', createMessage(2));
    await screen.findByText('Message 2');
    expect(getBodies(MARK_READ)).toEqual([]);

    act(() => focusManager.setFocused(true));

    await waitFor(() => expect(getBodies(MARK_READ)).toContainEqual({ sequence: 2 }));
  });

  test('shows a read receipt', async () => {
    const { emitSocketEvent } = await openThread();
    await sendText('On my way');
    await screen.findByText('Sent');

    emitSocketEvent('message:read', { conversationId: '1', profileId: PEER.id, readSequence: 2 });

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  afterEach(() => jest.restoreAllMocks());

  test('an incoming message renders only its own row', async () => {
    stubMessages(2, 1);
    const { emitSocketEvent } = await openThread();
    const renderBubble = jest.spyOn(MessageBubbleModule, 'MessageBubble');

    emitSocketEvent('message:new', createMessage(3, { createdAt: '2027-01-05T13:00:00' }));

    await screen.findByText('Message 3');
    expect(renderBubble).toHaveBeenCalledTimes(1);
  });

  test('typing renders no row', async () => {
    await openThread();
    const renderBubble = jest.spyOn(MessageBubbleModule, 'MessageBubble');

    await typeText('On my way');

    expect(renderBubble).not.toHaveBeenCalled();
  });
});

test('copies the text of a message on long press', async () => {
  await openThread();

  fireEvent(screen.getByText('Message 1'), 'longPress');

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Message 1');
});

test('pages back to the message of a search result', async () => {
  stubApi({
    [LIST]: ({ query }) =>
      query.cursor ? createPage([createMessage(1)]) : createPage([createMessage(2)], 'older'),
  });

  await openThread({ sequence: '1' });

  expect(screen.getByText('Search result')).toBeOnTheScreen();
});
