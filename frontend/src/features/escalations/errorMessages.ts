import type { MessagesByCode } from '@/api/errors';

export const ESCALATION_ERROR_MESSAGES: MessagesByCode = {
  escalation_not_open: 'Someone has already answered or resolved this question.',
  escalation_not_answered: 'Reply to the question first.',
  assignee_unavailable: 'Nobody there can take this question right now.',
  recipient_deactivated: 'This person’s account is deactivated. Resolve the question instead.',
};
