import { useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useRef } from 'react';

import {
  findPlayedInterval,
  mergeIntervals,
  type Interval,
  type PlaybackSample,
} from './watchedIntervals';

const SAVE_INTERVAL_MS = 3000;

type WatchProgress = { watchedIntervals: Interval[]; resumePosition: number };

/** Calls `onSave` with what `player` has played since the last call: regularly, and on each stop. */
export function useWatchTracker(player: VideoPlayer, onSave: (progress: WatchProgress) => void) {
  const tracker = useRef<{
    /** Undefined while paused. */
    lastSample?: PlaybackSample;
    unsavedIntervals: Interval[];
    position: number;
  }>({ unsavedIntervals: [], position: 0 });

  function recordPosition(position: number, isPlaying: boolean) {
    const { lastSample, unsavedIntervals } = tracker.current;
    const sample = { position: Math.max(0, position), sampledAt: performance.now() };
    const interval = lastSample && findPlayedInterval(lastSample, sample, player.playbackRate);
    tracker.current = {
      lastSample: isPlaying ? sample : undefined,
      unsavedIntervals: interval ? [...unsavedIntervals, interval] : unsavedIntervals,
      position: sample.position,
    };
  }

  // Reads nothing from `player`, which is already released when this runs at unmount.
  function saveIntervals() {
    const { unsavedIntervals, position } = tracker.current;
    if (unsavedIntervals.length > 0) {
      tracker.current.unsavedIntervals = [];
      onSave({ watchedIntervals: mergeIntervals(unsavedIntervals), resumePosition: position });
    }
  }

  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    recordPosition(currentTime, player.playing),
  );
  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    recordPosition(player.currentTime, isPlaying);
    saveIntervals();
  });
  useEventListener(player, 'playToEnd', () => {
    recordPosition(player.currentTime, false);
    saveIntervals();
  });

  const saveOnSchedule = useEffectEvent(saveIntervals);
  useEffect(() => {
    const timer = setInterval(() => saveOnSchedule(), SAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      saveOnSchedule();
    };
  }, []);
}
