import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { InlineImageViewer, type InlineImageViewerProps } from './InlineImageViewer';

interface ImageViewerProps extends InlineImageViewerProps {
  onClose: () => void;
}

/** Shows the full image over the whole screen for as long as it is mounted. */
export function ImageViewer({ url, accessibilityLabel, onClose }: ImageViewerProps) {
  const insets = useSafeAreaInsets();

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
        <InlineImageViewer url={url} accessibilityLabel={accessibilityLabel} />
        <View style={[styles.closeButton, { top: insets.top + spacing.md }]}>
          <IconButton icon="x" accessibilityLabel="Close" onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background },
  closeButton: {
    position: 'absolute',
    right: sizes.screenMargin,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
});
