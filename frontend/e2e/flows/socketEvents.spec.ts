import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import events from '../../../backend/dev/seed_data/socket_events.json';
import {
  createApiSession,
  expect,
  pressButton,
  signInAs,
  stubEmptyList,
  stubResponse,
  test as baseTest,
  type ApiSession,
} from '../support';
import { startCannedSocketServer } from '../support/cannedSocket';

const test = baseTest.extend<{ emitEvent: (name: keyof typeof events) => Promise<void> }>({
  emitEvent: async ({ page }, provideFixture) => {
    const server = await startCannedSocketServer(page);
    await provideFixture(server.emitEvent);
    await server.stop();
  },
});

/** Makes the feed hold the poll of `poll:update`, before any vote. */
async function stubPoll(page: Page, agent: ApiSession) {
  const { postId, pollOptions } = events['poll:update'];
  const { items }: Schemas['PostPage'] = await agent.get('/posts');
  const poll = {
    ...items.find((post) => post.type === 'poll' && !post.isPollClosed),
    id: postId,
    pollVersion: 0,
    pollOptions: pollOptions.map((option) => ({ ...option, voteCount: 0 })),
  };
  await stubResponse(page, 'GET /posts', { items: [poll], nextCursor: null });
}

/** Makes the only conversation that of the message events, with one unread message of `agent`. */
async function stubConversation(page: Page, agent: ApiSession) {
  const { conversationId, senderId } = events['message:new'];
  const [sample] = (await agent.get('/conversations')).items;
  const lastMessage = {
    ...events['message:new'],
    id: 'first',
    sequence: 1,
    senderId: agent.profile.id,
    text: 'Where are the keys?',
  };
  const conversation = {
    ...sample,
    id: conversationId,
    peer: { ...sample.peer, id: senderId },
    lastMessage,
    peerReadSequence: 0,
  };
  await stubResponse(page, 'GET /conversations', { items: [conversation], nextCursor: null });
  await stubResponse(page, `GET /conversations/${conversationId}`, conversation);
  await stubResponse(page, 'GET /conversations/*/messages', {
    items: [lastMessage],
    nextCursor: null,
  });
}

test('canned socket events reach the screens', async ({ page, emitEvent }) => {
  const agent = await createApiSession('agent');
  await stubPoll(page, agent);
  await stubConversation(page, agent);
  await stubResponse(page, 'GET /streams/current', { stream: null });
  await stubEmptyList(page, 'GET /me/escalations');
  await signInAs(page, 'agent');

  await test.step('poll:update changes the percentages', async () => {
    await expect(page.getByRole('radio', { name: 'Friday, 0%' })).toBeVisible();
    await emitEvent('poll:update');
    await expect(page.getByRole('radio', { name: 'Friday, 75%' })).toBeVisible();
  });

  await test.step('stream:live shows the banner', async () => {
    const { streamId, title } = events['stream:live'];
    await stubResponse(page, 'GET /streams/current', { stream: { id: streamId, title } });
    await emitEvent('stream:live');
    await expect(page.getByRole('button', { name: `Live now: ${title}` })).toBeVisible();
  });

  await test.step('message:read and message:new update the thread', async () => {
    await page.getByRole('tab', { name: 'Messages' }).click();
    await pressButton(page, /Where are the keys/);
    await expect(page.getByText('Sent', { exact: true })).toBeVisible();
    await emitEvent('message:new');
    await expect(page.getByRole('group', { name: events['message:new'].text })).toBeVisible();
    await emitEvent('message:read');
    await expect(page.getByText('Read', { exact: true })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('escalation:answered reloads My questions', async () => {
    await page.getByRole('tab', { name: 'More' }).click();
    await pressButton(page, /^My questions/);
    await expect(page.getByText('No questions yet')).toBeVisible();
    await stubResponse(page, 'GET /me/escalations', await agent.get('/me/escalations'));
    await emitEvent('escalation:answered');
    await expect(page.getByText(/ team · /).first()).toBeVisible();
  });
});
