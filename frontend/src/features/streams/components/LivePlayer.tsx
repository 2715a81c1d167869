import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { resolveApiUrl } from '@/api/config';
import { VideoFrame } from '@/features/media/components/VideoFrame';
import { usePlayback } from '@/features/media/usePlayback';

import type { Stream } from '../queries';
import { PlayerMessage } from './PlayerMessage';

type LiveVideoProps = { url: string; title: string; isMuted?: boolean; onFailure: () => void };

function LiveVideo({ title, ...options }: LiveVideoProps) {
  const { player, isLoading } = usePlayback(options);
  // The server closes the playlist when the broadcaster disconnects.
  useEventListener(player, 'playToEnd', options.onFailure);
  return <VideoFrame player={player} title={title} isLoading={isLoading} />;
}

type LivePlayerProps = {
  stream: Stream;
  url: string;
  isMuted?: boolean;
  /** Reloads `stream`, whose URL or status may have changed. */
  onReload: () => Promise<unknown>;
};

export function LivePlayer({ stream, url, isMuted, onReload }: LivePlayerProps) {
  const isFocused = useIsFocused();
  const [failedUrl, setFailedUrl] = useState<string>();

  async function retryPlayback() {
    await onReload();
    setFailedUrl(undefined);
  }

  if (failedUrl === url) {
    return (
      <PlayerMessage
        streamId={stream.id}
        title={stream.status === 'live' ? 'The stream dropped' : 'No picture yet'}
        message="The broadcast isn’t coming through, or your signal is weak."
        onRetry={retryPlayback}
      />
    );
  }
  // Below another screen the player is released, so that it neither sounds nor downloads.
  if (!isFocused) {
    return <VideoFrame title={stream.title} isLoading={false} />;
  }
  return (
    <LiveVideo
      key={url}
      url={resolveApiUrl(url)}
      title={stream.title}
      isMuted={isMuted}
      onFailure={() => setFailedUrl(url)}
    />
  );
}
