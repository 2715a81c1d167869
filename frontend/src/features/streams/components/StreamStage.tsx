import { formatDateTime } from '@/lib/dates';

import type { Stream } from '../queries';
import { LivePlayer } from './LivePlayer';
import { PlayerMessage } from './PlayerMessage';

type StreamStageProps = { stream: Stream; isMuted?: boolean; onReload: () => Promise<unknown> };

/** The live player of a stream without a recording, or the reason why nothing plays. */
export function StreamStage({ stream, isMuted, onReload }: StreamStageProps) {
  if (stream.status === 'live' && stream.playbackUrl) {
    return (
      <LivePlayer stream={stream} url={stream.playbackUrl} isMuted={isMuted} onReload={onReload} />
    );
  }
  if (stream.status === 'scheduled') {
    return (
      <PlayerMessage
        streamId={stream.id}
        title={formatDateTime(stream.scheduledAt)}
        message="It will play here as soon as it starts."
      />
    );
  }
  return (
    <PlayerMessage
      streamId={stream.id}
      title="This stream has ended"
      message="The recording will be in the archive once it’s published."
      retryLabel="Check again"
      onRetry={onReload}
    />
  );
}
