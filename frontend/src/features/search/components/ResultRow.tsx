import { router } from 'expo-router';
import { Keyboard, StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Column } from '@/components/Column';
import { HighlightedText } from '@/components/HighlightedText';
import { IconCircle } from '@/components/IconCircle';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatPlaybackTime } from '@/features/media/playbackTime';
import { formatShortDate } from '@/lib/dates';
import { sizes, spacing } from '@/theme/tokens';

import { KIND_STYLES } from '../kinds';
import type { SearchResult } from '../queries';
import { useRecentSearches } from '../recentSearches';

function formatTimeLabel({ startSec, publishedAt }: SearchResult): string | null {
  if (startSec !== null) {
    return `at ${formatPlaybackTime(startSec)}`;
  }
  return publishedAt && formatShortDate(publishedAt);
}

export function ResultRow({ result, query }: { result: SearchResult; query: string }) {
  const { addQuery } = useRecentSearches();
  const { kind, title, snippet } = result;
  const { icon, tone } = KIND_STYLES[kind];
  const timeLabel = formatTimeLabel(result);

  function openResult() {
    Keyboard.dismiss();
    addQuery(query);
    router.push(result.path);
  }

  return (
    <Touchable
      accessibilityLabel={[title, timeLabel, snippet].filter(Boolean).join(', ')}
      onPress={openResult}
      style={styles.row}
    >
      {kind === 'person' || kind === 'post' ? (
        <Avatar name={title} photoUrl={result.photoUrl} />
      ) : (
        <IconCircle icon={icon} tone={tone} />
      )}
      <Column flex gap="xxs">
        <Row gap="sm">
          {/* The title of a post is its author, which the search does not match. */}
          <HighlightedText
            text={title}
            query={kind === 'post' ? '' : query}
            variant="label"
            numberOfLines={2}
            flex
          />
          {timeLabel && (
            <Text variant="caption" tone="muted" isTabular>
              {timeLabel}
            </Text>
          )}
        </Row>
        {snippet !== '' && (
          <HighlightedText
            text={snippet}
            query={query}
            variant="caption"
            tone="muted"
            numberOfLines={2}
          />
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.md,
  },
});
