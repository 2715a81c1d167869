import type { MessagesByCode } from '@/api/errors';

export const STREAM_ERROR_MESSAGES: MessagesByCode = {
  another_stream_live: 'Another stream is live. End that one first.',
  stream_live: 'This stream is live. End it first.',
  stream_not_live: 'This stream hasn’t started.',
  stream_published: 'This stream already has a recording.',
  payload_too_large: 'This transcript is too long. A file can be up to 5 MB.',
};
