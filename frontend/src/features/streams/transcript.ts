import { countMatchedWords, splitWords } from '@/lib/wordSearch';

import type { TranscriptLine } from './queries';

type IndexedLine = { line: TranscriptLine; words: string[] };

export function indexLines(lines: TranscriptLine[]): IndexedLine[] {
  return lines.map((line) => ({ line, words: splitWords(`${line.speaker ?? ''} ${line.text}`) }));
}

/** Returns the lines that hold most words of `query`, by which the server also chooses a hit. */
export function searchLines(indexedLines: IndexedLine[], query: string): TranscriptLine[] {
  const queryWords = splitWords(query);
  const counts = indexedLines.map(({ words }) => countMatchedWords(words, queryWords));
  const requiredCount = Math.max(Math.min(1, queryWords.length), ...counts);
  return indexedLines.filter((_, index) => counts[index] === requiredCount).map(({ line }) => line);
}

export function findLineAt(lines: TranscriptLine[], second: number): TranscriptLine | undefined {
  return lines.findLast(({ startSec }) => startSec !== null && startSec <= second);
}

/** Reads the `at` parameter of a link. */
export function parseStartSecond(value: string | undefined): number {
  const second = Number(value);
  return Number.isFinite(second) && second > 0 ? second : 0;
}
