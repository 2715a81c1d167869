import { formatClockTime, formatShortDate, getDayOffset, toZonedTime } from '@/lib/dates';
import { splitMatches } from '@/lib/wordSearch';

import type { Message } from './cache';

const MAX_PREVIEW_LENGTH = 140;
const CONTEXT_WORD_COUNT = 3;

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function shortenText(text: string): string {
  return [...text].slice(0, MAX_PREVIEW_LENGTH).join('');
}

export function formatPreview({ text, senderId }: Message, peerId: string): string {
  const preview = shortenText(collapseWhitespace(text)) || 'Photo';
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

/** Starts `text` a few words before the first one that matches `query`. */
export function buildExcerpt(text: string, query: string): string {
  const line = collapseWhitespace(text);
  const [firstSegment, secondSegment] = splitMatches(line, query);
  const leadingText = secondSegment?.isMatch ? (firstSegment?.text ?? '') : '';
  // The last item of the split belongs to the matched word.
  const skippedWordCount = leadingText.split(' ').length - 1 - CONTEXT_WORD_COUNT;
  return shortenText(
    skippedWordCount > 0 ? `…${line.split(' ').slice(skippedWordCount).join(' ')}` : line,
  );
}
