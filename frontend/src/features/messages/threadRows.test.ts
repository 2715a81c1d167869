import { createMessage, OWN_ID } from './testing/fixtures';
import { buildThreadRows } from './threadRows';

function buildRows(content: Partial<Parameters<typeof buildThreadRows>[0]>) {
  return buildThreadRows({
    messages: [],
    hasOlderMessages: false,
    unsentMessages: [],
    sendingIds: [],
    profileId: OWN_ID,
    peerReadSequence: 0,
    ...content,
  });
}

function buildMessageRows(content: Parameters<typeof buildRows>[0]) {
  return buildRows(content).filter((row) => row.type === 'message');
}

test('starts each day with a separator', () => {
  const nextDay = createMessage(3, { createdAt: '2027-01-06T00:01:00' });

  const rows = buildRows({ messages: [nextDay, createMessage(2), createMessage(1)] });

  expect(rows.map(({ type }) => type)).toEqual(['day', 'message', 'message', 'day', 'message']);
});

test('omits the first separator while older messages remain', () => {
  const rows = buildRows({ messages: [createMessage(2)], hasOlderMessages: true });

  expect(rows.map(({ type }) => type)).toEqual(['message']);
});

test('gives a timestamp to the last message of each group', () => {
  const later = createMessage(3, { createdAt: '2027-01-05T12:30:00' });

  const rows = buildMessageRows({ messages: [later, createMessage(2), createMessage(1)] });

  expect(rows.map(({ hasTimestamp }) => hasTimestamp)).toEqual([false, true, true]);
});

test('puts receipts on the last read and the last sent message', () => {
  const messages = [4, 3, 2, 1].map((sequence) => createMessage(sequence, { senderId: OWN_ID }));

  const rows = buildMessageRows({ messages, peerReadSequence: 2 });

  expect(rows.map(({ status }) => status)).toEqual([undefined, 'read', undefined, 'sent']);
});

test('shows an unsent message once when the server has saved it', () => {
  const message = createMessage(1, { senderId: OWN_ID });

  const rows = buildMessageRows({ messages: [message], unsentMessages: [message] });

  expect(rows.map(({ status }) => status)).toEqual(['sent']);
});
