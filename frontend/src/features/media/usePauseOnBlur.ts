import { useIsFocused } from 'expo-router';
import type { VideoPlayer } from 'expo-video';
import { useEffect } from 'react';

/** A screen opened on top, as by a notification, leaves this one mounted and playing. */
export function usePauseOnBlur(player: VideoPlayer): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      player.pause();
    }
  }, [isFocused, player]);
}
