import { createProfile } from '@/testing/createProfile';

import type { Conversation, Message } from '../cache';

export const OWN_ID = createProfile().id;
export const PEER = {
  id: 'profile-2',
  name: 'Sofia Navarro',
  title: 'Listing Specialist',
  photoUrl: null,
  active: true,
};

/** A message from `PEER` whose text is "Message <sequence>". */
export function createMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    conversationId: '1',
    sequence,
    senderId: PEER.id,
    text: `Message ${sequence}`,
    imageUrl: null,
    createdAt: '2027-01-05T12:00:00',
    readBy: [PEER.id],
    ...overrides,
  };
}

export function createConversation(overrides: Partial<Conversation> = {}): Conversation {
  const lastMessage = createMessage(1);
  return {
    id: '1',
    memberIds: [OWN_ID, PEER.id],
    peer: PEER,
    lastMessage,
    lastMessageAt: lastMessage.createdAt,
    unreadCount: 0,
    readSequence: 1,
    peerReadSequence: 0,
    ...overrides,
  };
}
