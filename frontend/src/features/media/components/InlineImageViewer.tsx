import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useImageSource } from '@/api/useImageSource';
import { EmptyState } from '@/components/EmptyState';
import { Spinner } from '@/components/Spinner';

import { ZoomableImage } from './ZoomableImage';

export interface InlineImageViewerProps {
  url: string;
  accessibilityLabel: string;
}

/** Fills its parent with the full, zoomable image. */
export function InlineImageViewer({ url, accessibilityLabel }: InlineImageViewerProps) {
  const source = useImageSource(url);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  return (
    <View style={styles.viewer}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
