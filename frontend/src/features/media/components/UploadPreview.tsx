import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/Column';
import { IconButton } from '@/components/IconButton';
import { IconCircle } from '@/components/IconCircle';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { accents, colors, radii, sizes, spacing } from '@/theme/tokens';

import type { MediaUpload } from '../useMediaUpload';

/** The chosen file with its progress, or its failure and Retry. Renders nothing while idle. */
export function UploadPreview({ upload }: { upload: MediaUpload }) {
  const { file, status, percent, errorMessage } = upload;
  if (!file) {
    return null;
  }
  const isImage = file.mimeType.startsWith('image/');

  return (
    <Row gap="md" style={[styles.preview, status === 'error' && styles.failed]}>
      {isImage ? (
        <Image source={file.uri} accessibilityLabel="" style={styles.thumbnail} />
      ) : (
        <IconCircle icon="file-text" />
      )}
      <Column flex gap="xs">
        <Text variant="label" numberOfLines={1}>
          {isImage ? 'Photo' : file.fileName}
        </Text>
        {status === 'pending' && (
          <Row gap="sm">
            <ProgressBar flex percent={percent} accessibilityLabel="Upload progress" />
            <Text variant="caption" tone="muted" isTabular>
              {percent}%
            </Text>
          </Row>
        )}
        {status === 'error' && (
          <Text variant="caption" tone="error" role="alert">
            {errorMessage}
          </Text>
        )}
        {status === 'success' && (
          <Text variant="caption" tone="success">
            Ready
          </Text>
        )}
      </Column>
      {status === 'error' && <TextLink label="Retry" onPress={upload.retry} />}
      <IconButton
        icon="x"
        variant="plain"
        accessibilityLabel={isImage ? 'Remove photo' : 'Remove file'}
        onPress={upload.clear}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  preview: {
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  failed: { borderColor: accents.error.outline },
  thumbnail: { width: sizes.control, height: sizes.control, borderRadius: radii.sm },
});
