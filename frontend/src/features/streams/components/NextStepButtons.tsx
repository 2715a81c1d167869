import { router } from 'expo-router';

import { Button } from '@/components/Button';

import { useEndStream, useStartStream } from '../adminQueries';
import type { Stream } from '../queries';
import { useConfirmedAction } from '../useConfirmedAction';

/** What moves `stream` to its next status. */
export function NextStepButtons({ stream }: { stream: Stream }) {
  const startStream = useStartStream(stream.id);
  const endStream = useEndStream(stream.id);
  const runAction = useConfirmedAction();
  const path = `/admin/streams/${stream.id}` as const;

  function confirmStart() {
    void runAction(startStream, {
      title: 'Go live now?',
      message: stream.startedAt
        ? 'The banner returns to the feed. Nobody is notified a second time.'
        : 'Everyone gets a notification, and a banner appears on the feed.',
      confirmLabel: 'Go live now',
      successMessage: 'You’re live',
    });
  }

  function confirmEnd() {
    void runAction(endStream, {
      title: 'End this stream?',
      message: 'It stops for everyone who is watching. Stop the broadcast in OBS too.',
      confirmLabel: 'End now',
      isDestructive: true,
      successMessage: 'Stream ended',
    });
  }

  if (stream.status === 'live') {
    return (
      <Button
        label="End stream"
        variant="destructive"
        isLoading={endStream.isPending}
        requiresConnection
        onPress={confirmEnd}
      />
    );
  }
  if (stream.recordingUrl) {
    return (
      <Button
        label="Watch recording"
        icon="play"
        onPress={() => router.navigate(`/streams/${stream.id}`)}
      />
    );
  }

  const hasEnded = stream.status === 'archived';
  const startButton = (
    <Button
      label={hasEnded ? 'Go live again' : 'Go live'}
      icon="radio"
      variant={hasEnded ? 'secondary' : 'primary'}
      isLoading={startStream.isPending}
      requiresConnection
      onPress={confirmStart}
    />
  );
  if (hasEnded) {
    return (
      <>
        <Button
          label="Publish recording"
          icon="upload"
          onPress={() => router.push(`${path}/recording`)}
        />
        {stream.liveUrl ? startButton : null}
      </>
    );
  }
  return stream.liveUrl ? (
    startButton
  ) : (
    <Button label="Set the live URL" icon="link" onPress={() => router.push(`${path}/edit`)} />
  );
}
