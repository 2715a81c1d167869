import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { formatPlaybackTime } from '@/features/media/playbackTime';
import { colors, radii, spacing } from '@/theme/tokens';

import type { StreamListItem } from '../queries';
import { StreamArtwork } from './StreamArtwork';

export function StreamThumbnail({ stream }: { stream: StreamListItem }) {
  return (
    <View style={styles.thumbnail}>
      <StreamArtwork streamId={stream.id} />
      {stream.durationSec !== null && (
        <Text variant="micro" weight="medium" isTabular style={styles.duration}>
          {formatPlaybackTime(stream.durationSec)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 96,
    height: 62,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.sm,
  },
  duration: {
    paddingHorizontal: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.tail,
    backgroundColor: colors.glass,
  },
});
