import { useEvent } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';

import { Notice } from '@/components/Notice';

import { formatPlaybackTime } from '../playbackTime';
import { usePauseOnBlur } from '../usePauseOnBlur';
import { buildVideoSource } from '../videoSource';
import { VideoFrame } from './VideoFrame';

type VideoPreviewProps = { url: string; onMeasured?: (durationSec: number) => void };

export function VideoPreview({ url, onMeasured }: VideoPreviewProps) {
  const player = useVideoPlayer(buildVideoSource(url));
  usePauseOnBlur(player);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isLoading = status === 'idle' || status === 'loading';
  const duration = status === 'readyToPlay' ? Math.floor(player.duration) : 0;
  const durationSec = Number.isFinite(duration) ? duration : 0;

  const reportDuration = useEffectEvent(() => onMeasured?.(durationSec));
  useEffect(() => {
    if (durationSec > 0) {
      reportDuration();
    }
  }, [durationSec]);

  return (
    <>
      <VideoFrame player={player} title="Video preview" isLoading={status === 'loading'} />
      {durationSec > 0 && (
        <Notice
          tone="success"
          icon="clock"
          message={`Length: ${formatPlaybackTime(durationSec)}`}
        />
      )}
      {durationSec <= 0 && !isLoading && (
        <Notice
          tone="error"
          message="This doesn’t play as a recorded video. Use an MP4 file, not a Zoom or YouTube page or a live stream."
        />
      )}
    </>
  );
}
