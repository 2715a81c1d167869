import { useEventListener } from 'expo';
import { useImperativeHandle, useState, type Ref } from 'react';

import { VideoFrame } from '@/features/media/components/VideoFrame';
import { usePauseOnBlur } from '@/features/media/usePauseOnBlur';
import { playFrom, usePlayback } from '@/features/media/usePlayback';
import { useSignedUrl } from '@/features/media/useSignedUrl';

import type { Stream } from '../queries';
import { PlayerMessage } from './PlayerMessage';

export type RecordingControls = { playFrom: (second: number) => void };

type RecordingPlayerProps = {
  stream: Stream;
  /** Where playback starts, and where it resumes after a failure. */
  currentSecond: number;
  onSecondChange: (second: number) => void;
  controlsRef: Ref<RecordingControls>;
};

type RecordingVideoProps = RecordingPlayerProps & { url: string; onFailure: () => void };

function RecordingVideo({
  stream,
  url,
  currentSecond,
  onSecondChange,
  onFailure,
  controlsRef,
}: RecordingVideoProps) {
  const { player, isLoading } = usePlayback({
    url,
    onFailure,
    startSecond: currentSecond,
  });

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // A player that is loading or has failed reports 0, which would lose the position.
    if (currentTime > 0) {
      onSecondChange(Math.floor(currentTime));
    }
  });
  useImperativeHandle(controlsRef, () => ({
    playFrom: (second) => playFrom(player, second),
  }));
  usePauseOnBlur(player);

  return <VideoFrame player={player} title={stream.title} isLoading={isLoading} />;
}

export function RecordingPlayer(props: RecordingPlayerProps) {
  const { stream } = props;
  const signedUrl = useSignedUrl(stream.recordingUrl);
  const [hasFailed, setHasFailed] = useState(false);

  async function retryPlayback() {
    await signedUrl.refetch();
    setHasFailed(false);
  }

  if (hasFailed || signedUrl.error) {
    return (
      <PlayerMessage
        streamId={stream.id}
        title="The recording couldn’t play"
        message="Check your connection. It will pick up where you were."
        onRetry={retryPlayback}
      />
    );
  }
  if (!signedUrl.data) {
    return <VideoFrame title={stream.title} isLoading />;
  }
  return (
    <RecordingVideo
      key={signedUrl.data}
      {...props}
      url={signedUrl.data}
      onFailure={() => setHasFailed(true)}
    />
  );
}
