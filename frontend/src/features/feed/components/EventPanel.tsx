import dayjs from 'dayjs';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useAddToCalendar } from '@/api/useAddToCalendar';
import { useIsOffline } from '@/api/useIsOffline';
import { Badge } from '@/components/Badge';
import { Column } from '@/components/Column';
import { LinkedText } from '@/components/LinkedText';
import { OfflineHint } from '@/components/OfflineHint';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { accents, radii, sizes, spacing } from '@/theme/tokens';

import { showFeedError } from '../errorMessages';
import { formatEventTime, getFirstLine, RSVP_OPTIONS } from '../labels';
import type { Post } from '../postCache';
import { useRsvp } from '../responses';

function DateTile({ start, hasEnded }: { start: string; hasEnded: boolean }) {
  const tone = hasEnded ? 'neutral' : 'success';
  return (
    <Column aria-hidden style={[styles.tile, { backgroundColor: accents[tone].container }]}>
      <Text variant="overline" tone={tone}>
        {dayjs(start).format('MMM')}
      </Text>
      <Text variant="headline" isTabular>
        {dayjs(start).format('D')}
      </Text>
    </Column>
  );
}

export function EventPanel({ post, start, end }: { post: Post; start: string; end: string }) {
  const sendRsvp = useRsvp(post);
  const addEvent = useAddToCalendar();
  const isOffline = useIsOffline();
  const hasEnded = dayjs().isAfter(end);
  const maybeText = post.maybeCount > 0 ? ` · ${post.maybeCount} maybe` : '';

  function addToCalendar() {
    const title = getFirstLine(post);
    addEvent.mutate(
      {
        path: `/posts/${post.id}/calendar`,
        fileName: 'event.ics',
        event: { title, start, end, location: post.location ?? '', notes: post.body },
      },
      { onError: showFeedError },
    );
  }

  return (
    <Column gap="md">
      <Row gap="md">
        <DateTile start={start} hasEnded={hasEnded} />
        <Column flex gap="xxs">
          <Text variant="label">{formatEventTime(start, end)}</Text>
          <LinkedText variant="caption" tone="muted" text={post.location ?? ''} />
        </Column>
      </Row>
      <Column>
        {!hasEnded && (
          <>
            <SegmentedControl
              accessibilityLabel="Your RSVP"
              options={RSVP_OPTIONS}
              value={post.myRsvp}
              disabled={isOffline}
              onChange={(status) => status && sendRsvp(status)}
            />
            <OfflineHint message="Reconnect to RSVP." />
          </>
        )}
        <Row justify="space-between" wrap>
          <TextLink
            label={`${post.goingCount} going${maybeText}`}
            onPress={() => router.push(`/posts/${post.id}/attendees`)}
          />
          {hasEnded ? (
            <Badge label="Ended" />
          ) : (
            <TextLink
              icon="calendar"
              label="Add to calendar"
              disabled={isOffline || addEvent.isPending}
              onPress={addToCalendar}
            />
          )}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    minWidth: sizes.control,
    padding: spacing.xs,
    paddingTop: 6,
    borderRadius: radii.sm,
  },
});
