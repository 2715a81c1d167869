import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { goOffline, renderScreen } from '@/testing/renderScreen';
import { createPage, getRequests, neverReply, replyWithError, stubApi } from '@/testing/stubApi';

import { openChat, useChatStore } from '../chatStore';
import type { Turn } from '../queries';
import { AssistantScreen } from './AssistantScreen';
import { createTurn } from '../testing/createTurn';

const PROPOSAL = {
  spaceId: 'space-1',
  spaceName: 'Room A',
  officeName: 'Downtown',
  seatCount: 6,
  start: '2099-01-13T20:00:00Z',
  end: '2099-01-13T21:00:00Z',
  timeZone: 'America/Chicago',
  requestText: 'Book Room A on Tue, Jan 13, 2:00–3:00 PM',
  warnings: [],
};

function renderAnswer(overrides: Partial<Turn>) {
  stubApi({ 'GET /assistant/sessions/session-1/turns': createPage([createTurn(overrides)]) });
  const view = renderScreen(<AssistantScreen />);
  act(() => openChat('session-1'));
  return view;
}

/** Returns the new chat's ID and the route that its questions go to. */
function renderNewChat() {
  renderScreen(<AssistantScreen />);
  const { sessionId } = useChatStore.getState();
  const turnsPath = `/assistant/sessions/${sessionId}/turns`;
  stubApi({ 'POST /assistant/sessions': { id: sessionId }, [`GET ${turnsPath}`]: neverReply });
  return { sessionId, askRoute: `POST ${turnsPath}` };
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('shows the question and its answer', async () => {
  const { sessionId, askRoute } = renderNewChat();
  stubApi({ [askRoute]: createTurn({ sessionId }) });

  fireEvent.changeText(screen.getByLabelText('Ask me anything about policy'), 'splits');
  await pressButton('Send');

  expect(await screen.findByText('New agents start on a 70/30 split.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getAllByText('splits')).toHaveLength(1));
});

test('retries a failed question under the same ID', async () => {
  const { askRoute } = renderNewChat();
  stubApi({ [askRoute]: replyWithError(503, 'service_unavailable') });
  await pressButton('Book a room');

  await pressButton('Retry');

  await waitFor(() => expect(getRequests(askRoute)).toHaveLength(2));
  const [first, second] = getRequests(askRoute);
  expect(second?.body).toEqual(first?.body);
});

test('disables the quick chips offline', () => {
  renderNewChat();

  goOffline();

  expect(screen.getByRole('button', { name: 'Policy question' })).toBeDisabled();
});

test('starts with the text of a search that found nothing', async () => {
  renderScreen(<AssistantScreen />, { params: { text: 'lockbox fee' } });

  expect(await screen.findByDisplayValue('lockbox fee')).toBeOnTheScreen();
});

test('lists the notes that copy did not use', async () => {
  renderAnswer({
    marketingCopy: {
      kind: 'listing',
      tone: 'warm',
      text: 'Welcome to 7 Hill Rd.',
      flags: [],
      omittedWording: [],
      omittedNotes: ['gate is 4471'],
    },
  });

  expect(await screen.findByText(/^“gate is 4471”/)).toBeOnTheScreen();
});

test('offers a new chat when an earlier one fails to load', async () => {
  stubApi({ 'GET /assistant/sessions/session-1/turns': replyWithError(404, 'not_found') });
  renderScreen(<AssistantScreen />);
  act(() => openChat('session-1'));

  await pressButton('New chat');

  expect(await screen.findByText('Ask me anything about policy')).toBeOnTheScreen();
});

test('opens a citation at its passage', async () => {
  const { getPath } = renderAnswer({
    citations: [{ articleId: 'article-1', title: 'Commission splits', start: 5, end: 40 }],
  });

  fireEvent.press(await screen.findByRole('link', { name: 'Source: Commission splits' }));

  expect(getPath()).toMatch(/^\/articles\/article-1\?.*start=5&end=40/);
});

test('names the team after Escalate', async () => {
  const escalation = {
    id: 'escalation-1',
    status: 'open',
    topic: 'compliance',
    teamName: 'Compliance',
    assigneeId: null,
    isAutomatic: false,
  } as const;
  stubApi({ 'POST /assistant/turns/turn-1/escalation': createTurn({ escalation }) });
  renderAnswer({});

  await pressButton('Escalate');

  expect(
    await screen.findByText("Sent to the Compliance team; you'll be notified"),
  ).toBeOnTheScreen();
});

test('takes a rating back when it fails', async () => {
  stubApi({ 'PUT /assistant/turns/turn-1/rating': replyWithError(503, 'service_unavailable') });
  renderAnswer({ rating: 'unhelpful' });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Helpful' }));

  await screen.findByText(/briefly unavailable/);
  expect(
    await screen.findByRole('checkbox', { name: 'Not helpful', checked: true }),
  ).toBeOnTheScreen();
});

test('steps through a guide', async () => {
  renderAnswer({
    guide: { title: 'Yard signs', introduction: '', steps: ['Open the portal.', 'Pick a rider.'] },
  });

  await pressButton('Next');

  expect(screen.getByText('Pick a rider.')).toBeOnTheScreen();
  expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
});

test('shows a proposal in the time zone of its office', async () => {
  renderAnswer({ bookingProposal: PROPOSAL });

  expect(await screen.findByText(/^Tue, Jan 13, 2099 · 2:00 – 3:00 PM/)).toBeOnTheScreen();
});

test('shows the warning of a proposal', async () => {
  renderAnswer({
    bookingProposal: { ...PROPOSAL, warnings: ['It seats 6, and you mentioned 8.'] },
  });

  expect(await screen.findByText('It seats 6, and you mentioned 8.')).toBeOnTheScreen();
});

test('offers alternatives when the slot was just taken', async () => {
  stubApi({
    'POST /assistant/turns/turn-1/booking': replyWithError(409, 'slot_taken'),
    'POST /assistant/sessions/session-1/turns': neverReply,
  });
  renderAnswer({ bookingProposal: PROPOSAL });
  await pressButton('Confirm');
  await screen.findByText('Slot just taken');

  await pressButton('Show alternatives');

  expect(await screen.findByText(PROPOSAL.requestText)).toBeOnTheScreen();
});
