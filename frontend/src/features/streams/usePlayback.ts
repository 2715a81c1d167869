import { useEvent } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useRef } from 'react';

import { buildVideoSource } from './videoSource';

const STALL_TIMEOUT_MS = 20_000;

interface PlaybackOptions {
  url: string;
  isMuted?: boolean;
  /** Read once, when the video has loaded. */
  getStartSecond?: () => number;
  /** Called when the video fails or has been loading for STALL_TIMEOUT_MS. */
  onFailure: () => void;
}

/** A player that starts by itself once `url` has loaded. */
export function usePlayback({ url, isMuted = false, getStartSecond, onFailure }: PlaybackOptions) {
  const player = useVideoPlayer(buildVideoSource(url), (newPlayer) => {
    newPlayer.muted = isMuted;
    newPlayer.timeUpdateEventInterval = 0.5;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const hasStartedRef = useRef(false);

  const handleStatus = useEffectEvent(() => {
    if (status === 'error') {
      onFailure();
    }
    if (status === 'readyToPlay' && !hasStartedRef.current) {
      hasStartedRef.current = true;
      const startSecond = getStartSecond?.();
      if (startSecond) {
        player.seekBy(startSecond - player.currentTime);
      }
      player.play();
    }
  });
  const reportStall = useEffectEvent(onFailure);
  useEffect(() => {
    handleStatus();
    // A live playlist that stops growing raises no error: the player buffers forever.
    const timer =
      status === 'loading' ? setTimeout(() => reportStall(), STALL_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [status]);

  return { player, isLoading: status === 'loading' };
}
