import type { Schemas } from '@/api/types';

export type Interval = Schemas['WatchedInterval'];

export interface PlaybackSample {
  /** Seconds into the video. */
  position: number;
  /** Milliseconds on a monotonic clock. */
  sampledAt: number;
}

// Covers the delay between the player's clock and the arrival of its event.
const CLOCK_TOLERANCE_SECONDS = 0.75;

/** Returns the union of `intervals`, sorted and disjoint. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { start, end } of [...intervals].sort((first, second) => first.start - second.start)) {
    const last = merged.at(-1);
    if (last && start <= last.end) {
      last.end = Math.max(last.end, end);
    } else {
      merged.push({ start, end });
    }
  }
  return merged;
}

/** Returns what was played between two samples, or undefined for a seek or a stall. */
export function findPlayedInterval(
  previous: PlaybackSample,
  current: PlaybackSample,
  playbackRate: number,
): Interval | undefined {
  const advance = current.position - previous.position;
  const maxAdvance = ((current.sampledAt - previous.sampledAt) / 1000) * playbackRate;
  const isPlayed = advance > 0 && advance <= maxAdvance + CLOCK_TOLERANCE_SECONDS;
  return isPlayed ? { start: previous.position, end: current.position } : undefined;
}
