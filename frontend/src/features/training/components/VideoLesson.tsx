import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsOffline } from '@/api/useIsOffline';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { VideoFrame } from '@/features/media/components/VideoFrame';
import { formatPlaybackTime } from '@/features/media/playbackTime';
import { usePauseOnBlur } from '@/features/media/usePauseOnBlur';
import { useSignedUrl } from '@/features/media/useSignedUrl';
import { buildVideoSource } from '@/features/media/videoSource';

import { getLessonHeader, type LessonProps } from '../lesson';
import { useModuleProgress } from '../progressOutbox';
import { useWatchTracker } from '../useWatchTracker';
import { NextModuleButton } from './NextModuleButton';
import { OtherModules } from './OtherModules';
import { WatchProgressCard } from './WatchProgressCard';

const TIME_UPDATE_INTERVAL_SECONDS = 0.5;

/** `seekBy` may land on a later keyframe, and the skipped seconds would not count as watched. */
function seekTo(player: VideoPlayer, second: number): void {
  player.currentTime = second;
}

export function VideoLesson(lesson: LessonProps) {
  const signedUrl = useSignedUrl(lesson.module.mediaUrl);
  const [retryCount, setRetryCount] = useState(0);

  async function reloadVideo() {
    await signedUrl.refetch();
    setRetryCount(retryCount + 1);
  }

  if (!signedUrl.data) {
    const skeleton = <VideoFrame title={lesson.module.title} isLoading />;
    return (
      <QueryScreen {...getLessonHeader(lesson)} query={signedUrl} skeleton={skeleton}>
        {() => null}
      </QueryScreen>
    );
  }
  return (
    <VideoLessonPlayer
      key={retryCount}
      {...lesson}
      url={signedUrl.data}
      onRetry={() => void reloadVideo()}
    />
  );
}

function VideoLessonPlayer({
  url,
  onRetry,
  ...lesson
}: LessonProps & { url: string; onRetry: () => void }) {
  const { assignment, module } = lesson;
  const isOffline = useIsOffline();
  const { saveProgress, hasUnsentProgress, resumePosition } = useModuleProgress(assignment, module);
  const player = useVideoPlayer(buildVideoSource(url), (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  useWatchTracker(player, saveProgress);
  usePauseOnBlur(player);

  const canResume = resumePosition >= 1 && resumePosition < (module.durationSec ?? 0) - 1;
  const hasResumedRef = useRef(false);
  const resumePlayback = useEffectEvent(() => {
    if (canResume && !hasResumedRef.current) {
      seekTo(player, resumePosition);
    }
    hasResumedRef.current = true;
  });
  useEffect(() => {
    if (status === 'readyToPlay') {
      resumePlayback();
    }
  }, [status]);

  function togglePlayback() {
    if (isPlaying) {
      player.pause();
      return;
    }
    if (player.currentTime >= (module.durationSec ?? 0)) {
      player.replay();
    }
    player.play();
  }

  const playLabel = canResume ? `Resume at ${formatPlaybackTime(resumePosition)}` : 'Play';
  const playButton = (
    <Button
      label={isPlaying ? 'Pause' : playLabel}
      icon={isPlaying ? 'pause' : 'play'}
      disabled={status === 'error'}
      onPress={togglePlayback}
    />
  );

  return (
    <ScrollScreen
      {...getLessonHeader(lesson)}
      footer={module.done && !isPlaying ? <NextModuleButton {...lesson} /> : playButton}
    >
      <VideoFrame player={player} title={module.title} isLoading={status === 'loading'} />
      {status === 'error' && (
        <Notice
          tone="error"
          message="The video couldn’t play. Check your connection and try again."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      <WatchProgressCard module={module} />
      {isOffline && hasUnsentProgress && (
        <Notice message="Your progress is saved on this phone and will be sent when you’re back online." />
      )}
      <OtherModules {...lesson} />
    </ScrollScreen>
  );
}
