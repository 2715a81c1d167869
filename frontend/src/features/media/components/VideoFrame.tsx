import { VideoView, type VideoPlayer } from 'expo-video';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/Spinner';
import { colors, radii, sizes } from '@/theme/tokens';

type VideoFrameProps = { player?: VideoPlayer; title: string; isLoading: boolean };

export function VideoFrame({ player, title, isLoading }: VideoFrameProps) {
  return (
    <View style={styles.frame}>
      {player && (
        <VideoView
          player={player}
          accessibilityLabel={title}
          contentFit="contain"
          fullscreenOptions={{ enable: true }}
          // Android's default surface ignores rounded corners.
          surfaceType="textureView"
          style={styles.video}
        />
      )}
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, styles.spinner]}>
          <Spinner />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  video: { width: '100%', height: '100%' },
  spinner: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
