import { normalizeText } from './text';

const WORD_PATTERN = /([\p{L}\p{M}\p{N}]+)/u;

type MatchSegment = { text: string; isMatch: boolean };

/** The lower-cased, unaccented words of `text`. Punctuation separates words, as on the server. */
export function splitWords(text: string): string[] {
  // `split` puts each captured word at an odd index.
  return normalizeText(text)
    .split(WORD_PATTERN)
    .filter((_part, index) => index % 2 === 1);
}

/** Counts the `queryWords` that begin one of `words`. */
export function countMatchedWords(words: string[], queryWords: string[]): number {
  return queryWords.filter((prefix) => words.some((word) => word.startsWith(prefix))).length;
}

/** Splits `text` around the words that begin with a word of `query`. */
export function splitMatches(text: string, query: string): MatchSegment[] {
  const queryWords = splitWords(query);
  const segments: MatchSegment[] = [];
  for (const part of text.split(WORD_PATTERN).filter(Boolean)) {
    const isMatch = countMatchedWords([normalizeText(part)], queryWords) > 0;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += part;
    } else {
      segments.push({ text: part, isMatch });
    }
  }
  return segments;
}
