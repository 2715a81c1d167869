import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing/renderScreen';
import { createPage, getRequests, replyWithError, stubApi } from '@/testing/stubApi';

import type { EscalationDetail } from '../queries';
import { EscalationScreen } from './EscalationScreen';
import { InboxScreen } from './InboxScreen';

const requester = { id: 'agent', name: 'Jordan Ellis', title: '', photoUrl: null, active: true };
const assignee = { ...requester, id: 'staff', name: 'Priya Raman' };
const escalation: EscalationDetail = {
  id: '1',
  status: 'open',
  topic: 'compliance',
  teamName: 'Compliance',
  isAutomatic: true,
  requesterId: requester.id,
  requester,
  assigneeId: assignee.id,
  assignee,
  sessionId: 'session',
  question: 'Who answers a subpoena?',
  reply: null,
  createdAt: '2027-01-05T12:00:00Z',
  answeredAt: null,
  resolvedAt: null,
  transcript: [],
  canHandle: true,
  taughtArticle: null,
};
const answer = { status: 'answered', reply: 'Counsel does.', answeredAt: '2027-01-05T13:00:00Z' };
const staffOptions = { params: { id: '1' }, profile: { id: assignee.id, role: 'staff' } } as const;
const requesterOptions = { params: { id: '1' }, profile: { id: requester.id } };

test('the inbox shows a newly assigned question', async () => {
  stubApi({ 'GET /escalations': createPage([]) });
  const { emitSocketEvent } = renderScreen(<InboxScreen />, staffOptions);
  await screen.findByText('No one is waiting');

  stubApi({ 'GET /escalations': createPage([escalation]) });
  emitSocketEvent('escalation:assigned', { escalationId: '1' });

  expect(await screen.findByText(escalation.question)).toBeOnTheScreen();
});

test('the requester gets no staff actions', async () => {
  stubApi({ 'GET /escalations/1': { ...escalation, canHandle: false } });
  renderScreen(<EscalationScreen />, requesterOptions);

  await screen.findByText(escalation.question);

  expect(screen.queryByRole('button', { name: /Resolve|Reassign|Send|Attach/ })).toBeNull();
});

test('a reply keeps its text when a teammate answered first', async () => {
  stubApi({ 'GET /escalations/1': escalation });
  renderScreen(<EscalationScreen />, staffOptions);
  fireEvent.changeText(await screen.findByLabelText('Write your reply'), 'Send it to me.');
  stubApi({
    'POST /escalations/1/reply': replyWithError(409, 'escalation_not_open'),
    'GET /escalations/1': { ...escalation, ...answer },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText(answer.reply)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Send it to me.')).toBeOnTheScreen();
});

test('resolving an unanswered question asks first', async () => {
  stubApi({ 'GET /escalations/1': escalation });
  renderScreen(<EscalationScreen />, staffOptions);

  fireEvent.press(await screen.findByRole('button', { name: 'Resolve' }));

  expect(await screen.findByText('Resolve without a reply?')).toBeOnTheScreen();
  expect(getRequests('POST /escalations/1/resolve')).toEqual([]);
});
