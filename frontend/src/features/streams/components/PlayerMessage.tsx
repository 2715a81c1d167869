import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { Text } from '@/components/Text';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { StreamArtwork } from './StreamArtwork';

type PlayerMessageProps = {
  streamId: string;
  title: string;
  message: string;
  retryLabel?: string;
  onRetry?: () => Promise<unknown>;
};

/** Takes the player's position while there is nothing to play. */
export function PlayerMessage({
  streamId,
  title,
  message,
  retryLabel = 'Retry',
  onRetry,
}: PlayerMessageProps) {
  const retry = useMutation({ mutationFn: onRetry });
  return (
    <View style={styles.frame} aria-live="polite">
      <StreamArtwork streamId={streamId} />
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="caption" tone="neutral" align="center">
          {message}
        </Text>
      </Column>
      {onRetry && (
        <Button
          label={retryLabel}
          icon="refresh-cw"
          variant="tonal"
          size="compact"
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 196,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.outline,
  },
  scrim: { backgroundColor: colors.scrim },
});
