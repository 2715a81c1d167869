import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useImageSource, type ImageSize } from '@/api/useImageSource';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, motion, radii } from '@/theme/tokens';

import { ImageViewer } from './ImageViewer';

interface MediaImageProps {
  url: string;
  accessibilityLabel: string;
  size?: ImageSize;
  aspectRatio?: number;
  /** Pass false inside another control, such as a pressable card. */
  opensViewer?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An uploaded image, cropped to `aspectRatio` at the full width. A tap opens it full screen. */
export function MediaImage({
  url,
  accessibilityLabel,
  size = 'thumbnail',
  aspectRatio = 16 / 10,
  opensViewer = true,
  style,
}: MediaImageProps) {
  const source = useImageSource(url, size);
  // Holds the URL, so that a recycled row does not keep another image's viewer open.
  const [openedUrl, setOpenedUrl] = useState<string | null>(null);
  const frameStyle = [styles.frame, { aspectRatio }, style];
  const content = (
    <>
      <Icon name="image" size="lg" tone="muted" />
      <Image
        source={source}
        recyclingKey={url}
        transition={motion.fadeDuration}
        accessibilityLabel={opensViewer ? '' : accessibilityLabel}
        style={StyleSheet.absoluteFill}
      />
    </>
  );

  if (!opensViewer) {
    return <View style={frameStyle}>{content}</View>;
  }
  return (
    <>
      <Touchable
        accessibilityLabel={accessibilityLabel}
        accessibilityHint="Opens the photo full screen"
        onPress={() => setOpenedUrl(url)}
        style={frameStyle}
      >
        {content}
      </Touchable>
      {openedUrl === url && (
        <ImageViewer
          url={url}
          accessibilityLabel={accessibilityLabel}
          onClose={() => setOpenedUrl(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceVariant,
  },
});
