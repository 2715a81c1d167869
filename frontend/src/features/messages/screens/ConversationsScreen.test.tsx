import { fireEvent, screen } from '@testing-library/react-native';

import * as AvatarModule from '@/components/Avatar';
import { goOffline, renderScreen } from '@/testing/renderScreen';
import { createPage, replyWithError, stubApi } from '@/testing/stubApi';

import { ConversationsScreen } from './ConversationsScreen';
import { StartConversationScreen } from './StartConversationScreen';
import { MessageSync } from '../components/MessageSync';
import { createConversation, createMessage, OWN_ID, PEER } from '../testing/fixtures';

const LIST = 'GET /conversations';
const UNREAD_COUNT = 'GET /conversations/unread-count';
const OTHER_CONVERSATION = createConversation({
  id: '2',
  peer: { ...PEER, id: 'profile-3', name: 'José Álvarez' },
});

function renderConversations() {
  return renderScreen(
    <>
      <MessageSync />
      <ConversationsScreen />
    </>,
  );
}

function searchConversations(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText('Search conversations'), text);
}

beforeEach(() =>
  stubApi({
    [LIST]: createPage([OTHER_CONVERSATION, createConversation({ unreadCount: 1 })]),
    [UNREAD_COUNT]: { count: 1 },
  }),
);

afterEach(() => jest.restoreAllMocks());

test('shows the empty state', async () => {
  stubApi({ [LIST]: createPage([]) });

  renderConversations();

  expect(
    await screen.findByText('No conversations – start one from the directory'),
  ).toBeOnTheScreen();
});

test('clears the unread count when another phone reads the thread', async () => {
  const { emitSocketEvent } = renderConversations();
  await screen.findByRole('button', { name: /1 unread/ });
  stubApi({ [LIST]: createPage([createConversation()]), [UNREAD_COUNT]: { count: 0 } });

  emitSocketEvent('message:read', { conversationId: '1', profileId: OWN_ID, readSequence: 1 });

  await screen.findByText('Direct and private');
  expect(screen.queryByRole('button', { name: /unread/ })).toBeNull();
});

test('an incoming message renders only the row of its conversation', async () => {
  const { emitSocketEvent } = renderConversations();
  await screen.findByText(PEER.name);
  const lastMessage = createMessage(2);
  stubApi({ [LIST]: createPage([createConversation({ lastMessage }), OTHER_CONVERSATION]) });
  const renderAvatar = jest.spyOn(AvatarModule, 'Avatar');

  emitSocketEvent('message:new', lastMessage);

  await screen.findByText('Message 2');
  expect(renderAvatar.mock.calls.map(([{ name }]) => name)).toEqual([PEER.name]);
});

test('opens a search result at its message', async () => {
  stubApi({
    'GET /messages': createPage([{ ...createMessage(7, { text: 'Lockbox' }), peer: PEER }]),
  });
  const { getPath } = renderConversations();

  searchConversations('lock');
  fireEvent.press(await screen.findByText('Lockbox'));

  expect(getPath()).toBe('/conversations/1?sequence=7');
});

test('searches the saved conversations by name offline', async () => {
  renderConversations();
  await screen.findByText(PEER.name);
  goOffline();

  searchConversations('jose');

  await screen.findByText('Reconnect to search inside messages.');
  expect(screen.getByText('José Álvarez')).toBeOnTheScreen();
  expect(screen.queryByText(PEER.name)).toBeNull();
});

test('says why a conversation with a deactivated person cannot start', async () => {
  stubApi({ 'POST /conversations': replyWithError(409, 'recipient_deactivated') });

  renderScreen(<StartConversationScreen />, { params: { profileId: PEER.id } });

  expect(await screen.findByText(/account is deactivated/)).toBeOnTheScreen();
});
