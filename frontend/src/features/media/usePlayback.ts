import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';

import { buildVideoSource } from './videoSource';

const STALL_TIMEOUT_MS = 20_000;

interface PlaybackOptions {
  url: string;
  isMuted?: boolean;
  /** Read once, when the video has loaded. */
  startSecond?: number;
  /** Called when the video fails or has been loading for STALL_TIMEOUT_MS. */
  onFailure: () => void;
}

export function playFrom(player: VideoPlayer, second: number): void {
  // `seekBy` may land on a distant keyframe, and miss the line that was tapped.
  player.currentTime = second;
  player.play();
}

/** A player that starts by itself once `url` has loaded. */
export function usePlayback({ url, isMuted = false, startSecond, onFailure }: PlaybackOptions) {
  const player = useVideoPlayer(buildVideoSource(url), (newPlayer) => {
    newPlayer.muted = isMuted;
    newPlayer.timeUpdateEventInterval = 0.5;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasLoaded, setHasLoaded] = useState(false);
  if (status === 'readyToPlay' && !hasLoaded) {
    setHasLoaded(true);
  }
  const isLoading = status === 'loading' || !hasLoaded;

  const startPlayback = useEffectEvent(() => {
    if (startSecond) {
      playFrom(player, startSecond);
    } else {
      player.play();
    }
  });
  useEffect(() => {
    if (hasLoaded) {
      startPlayback();
    }
  }, [hasLoaded]);

  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    if (status === 'error') {
      reportFailure();
    }
    // A live playlist that stops growing may raise no error: the player just keeps buffering.
    const timer = isLoading ? setTimeout(() => reportFailure(), STALL_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [status, isLoading]);

  return { player, isLoading };
}
