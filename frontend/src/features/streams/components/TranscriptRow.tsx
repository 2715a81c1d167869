import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/Column';
import { HighlightedText } from '@/components/HighlightedText';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatPlaybackTime } from '@/features/media/playbackTime';
import { accents, radii, sizes, spacing } from '@/theme/tokens';

import type { TranscriptLine } from '../queries';

type TranscriptRowProps = {
  line: TranscriptLine;
  searchText: string;
  isCurrent: boolean;
  onPlay: (second: number) => void;
};

export function TranscriptRow({ line, searchText, isCurrent, onPlay }: TranscriptRowProps) {
  const { startSec, speaker, text } = line;
  const content = (
    <Column flex gap="xxs">
      {speaker ? (
        <HighlightedText variant="caption" tone="muted" text={speaker} query={searchText} />
      ) : null}
      <HighlightedText
        variant="bodySmall"
        tone={isCurrent ? 'default' : 'neutral'}
        text={text}
        query={searchText}
      />
    </Column>
  );
  if (startSec === null) {
    return <View style={styles.row}>{content}</View>;
  }

  const time = formatPlaybackTime(startSec);
  return (
    <Touchable
      accessibilityLabel={[`Play from ${time}`, speaker, text].filter(Boolean).join(', ')}
      onPress={() => onPlay(startSec)}
      style={[styles.row, isCurrent && styles.current]}
    >
      <Column gap="xs" style={styles.time}>
        <Text variant="caption" weight="medium" tone="primary" isTabular>
          {time}
        </Text>
        {isCurrent && <Icon name="volume-2" size="sm" tone="primary" />}
      </Column>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.md,
  },
  current: { borderRadius: radii.lg, backgroundColor: accents.neutral.container },
  time: { minWidth: 36 },
});
