import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/theme/tokens';

import { BackgroundGlow } from './BackgroundGlow';
import { EmptyState } from './EmptyState';

/** The screen of the root error boundary. It must render outside every provider. */
export function ErrorFallback({ onRetry }: { onRetry: () => void }) {
  return (
    <View style={styles.screen}>
      <BackgroundGlow />
      <EmptyState
        icon="alert-triangle"
        tone="error"
        title="Something went wrong"
        message="Keyhall ran into a problem. Everything you already saved is safe."
        action={{ label: 'Try again', icon: 'refresh-cw', onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: sizes.screenMargin,
    backgroundColor: colors.background,
  },
});
