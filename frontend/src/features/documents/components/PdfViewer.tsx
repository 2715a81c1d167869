import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveApiUrl } from '@/api/config';
import { useBottomInset } from '@/components/bottomInset';
import { ErrorState } from '@/components/ErrorState';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useSignedUrl } from '@/features/media/useSignedUrl';
import { useServices } from '@/services/ServicesContext';
import { colors, radii, spacing } from '@/theme/tokens';

import { parseViewerMessage, type PagePosition, type ViewerErrorReason } from '../viewerMessages';
import { ViewerError } from './ViewerError';

const VIEWER_PATH = '/document-viewer/index.html';

type PdfViewerProps = {
  /** The `/media/<id>` URL of an uploaded PDF. */
  url: string;
  title: string;
  /** Read once, when the document opens. */
  initialPage?: number;
  /** Called for each page that is drawn and in view, the first one included. */
  onPageChange?: (position: PagePosition) => void;
};

/** Fills its parent: put it in a `Screen`, not in a scrolling view. */
export function PdfViewer({ url, title, initialPage = 1, onPageChange }: PdfViewerProps) {
  const { WebView } = useServices();
  const signedUrl = useSignedUrl(url);
  const bottomInset = useBottomInset();
  const [startPage, setStartPage] = useState(initialPage);
  const [position, setPosition] = useState<PagePosition>();
  const [errorReason, setErrorReason] = useState<ViewerErrorReason>();

  function handleMessage(data: string) {
    const message = parseViewerMessage(data);
    if (message.type === 'error') {
      setErrorReason(message.reason);
    } else {
      setPosition(message);
      onPageChange?.({ page: message.page, pageCount: message.pageCount });
    }
  }

  async function reloadDocument() {
    await signedUrl.refetch();
    setStartPage(position?.page ?? startPage);
    setPosition(undefined);
    setErrorReason(undefined);
  }

  if (errorReason) {
    return <ViewerError reason={errorReason} onRetry={() => void reloadDocument()} />;
  }
  if (signedUrl.error && !signedUrl.data) {
    return <ErrorState error={signedUrl.error} onRetry={signedUrl.refetch} />;
  }
  return (
    <View style={styles.fill}>
      {signedUrl.data ? (
        <WebView
          title={title}
          url={`${resolveApiUrl(VIEWER_PATH)}#file=${encodeURIComponent(signedUrl.data)}&page=${startPage}`}
          onMessage={handleMessage}
          onError={() => setErrorReason('network')}
          style={styles.fill}
        />
      ) : null}
      {position ? (
        <View style={[styles.pageLabel, { bottom: bottomInset + spacing.md }]}>
          <Text variant="caption" weight="medium" isTabular>
            {`Page ${position.page} of ${position.pageCount}`}
          </Text>
        </View>
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.spinner]}>
          <Spinner />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  spinner: { alignItems: 'center', justifyContent: 'center' },
  pageLabel: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
    pointerEvents: 'none',
  },
});
