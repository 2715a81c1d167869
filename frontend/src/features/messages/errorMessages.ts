import type { MessagesByCode } from '@/api/errors';

export const MESSAGE_ERROR_MESSAGES: MessagesByCode = {
  recipient_deactivated: 'This person’s account is deactivated, so they can’t get messages.',
  self_conversation: 'You can’t message yourself.',
  invalid_media: 'That photo is no longer available. Delete the message and attach it again.',
};
