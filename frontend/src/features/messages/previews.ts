import { formatClockTime, formatShortDate, getDayOffset, toZonedTime } from '@/lib/dates';
import { normalizeText } from '@/lib/text';

import type { Message } from './cache';

const MAX_PREVIEW_LENGTH = 140;
const CONTEXT_WORD_COUNT = 3;
// The capture group keeps the separators in the result of `split`.
const WORD_SEPARATOR = /([\s!-/:-@[-`{-~‘’“”–—…]+)/;

export type ExcerptSegment = { text: string; isMatch: boolean };

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

export function formatPreview({ text, senderId }: Message, peerId: string): string {
  const preview = [...collapseWhitespace(text)].slice(0, MAX_PREVIEW_LENGTH).join('') || 'Photo';
  return senderId === peerId ? preview : `You: ${preview}`;
}

/** "9:04 AM", "Yesterday", "Mon" within a week, then "Jan 6". */
export function formatListTime(instant: string): string {
  const dayCount = -getDayOffset(instant);
  if (dayCount <= 0) {
    return formatClockTime(instant);
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return dayCount < 7 ? toZonedTime(instant).format('ddd') : formatShortDate(instant);
}

/** Starts `text` shortly before its first match, and marks words that begin with a `query` word. */
export function buildExcerpt(text: string, query: string): ExcerptSegment[] {
  const prefixes = normalizeText(query)
    .split(WORD_SEPARATOR)
    .filter((token) => token !== '' && !WORD_SEPARATOR.test(token));
  const segments = collapseWhitespace(text)
    .split(WORD_SEPARATOR)
    .map((token) => ({
      text: token,
      isMatch: prefixes.some((prefix) => normalizeText(token).startsWith(prefix)),
    }));
  const firstMatchIndex = segments.findIndex(({ isMatch }) => isMatch);
  const startIndex = Math.max(0, firstMatchIndex - 2 * CONTEXT_WORD_COUNT);
  const excerpt = segments.slice(startIndex, startIndex + MAX_PREVIEW_LENGTH / 2);
  return startIndex > 0 ? [{ text: '…', isMatch: false }, ...excerpt] : excerpt;
}
