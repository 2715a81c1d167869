import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useImageSource } from '@/api/useImageSource';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Spinner } from '@/components/Spinner';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { ZoomableImage } from './ZoomableImage';

interface ImageViewerProps {
  url: string;
  accessibilityLabel: string;
  onClose: () => void;
}

/** Shows the full image over the whole screen for as long as it is mounted. */
export function ImageViewer({ url, accessibilityLabel, onClose }: ImageViewerProps) {
  const source = useImageSource(url);
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  return (
    <Modal
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={accessibilityLabel}
    >
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        {status === 'loading' && <Spinner />}
        {status === 'failed' ? (
          <EmptyState
            icon="image"
            title="Couldn't load this photo"
            message="Check your connection and try again."
            action={{ label: 'Retry', onPress: () => setStatus('loading') }}
          />
        ) : (
          <ZoomableImage
            source={source}
            accessibilityLabel={accessibilityLabel}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
        )}
        <View style={[styles.closeButton, { top: insets.top + spacing.md }]}>
          <IconButton icon="x" accessibilityLabel="Close" onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  closeButton: {
    position: 'absolute',
    right: sizes.screenMargin,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
});
