import { Modal, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { Button } from './Button';
import { Column } from './Column';
import { Text } from './Text';

const MAX_HEIGHT_FRACTION = 0.75;

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmDialogProps = ConfirmOptions & { onClose: (isConfirmed: boolean) => void };

// A native Modal, unlike Paper's Portal, covers other modals and confines TalkBack to the dialog.
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
}: ConfirmDialogProps) {
  const maxHeight = MAX_HEIGHT_FRACTION * useWindowDimensions().height;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onClose(false)}
    >
      <Dialog visible onDismiss={() => onClose(false)} style={styles.dialog}>
        <ScrollView
          bounces={false}
          style={[styles.scroller, { maxHeight }]}
          contentContainerStyle={styles.content}
        >
          <Column gap="sm">
            <Text variant="headline" role="heading">
              {title}
            </Text>
            {message ? (
              <Text variant="bodySmall" tone="neutral">
                {message}
              </Text>
            ) : null}
          </Column>
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onClose(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={() => onClose(false)} />
          </Column>
        </ScrollView>
      </Dialog>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    marginHorizontal: sizes.screenMargin,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  // Dialog gives its first child a top margin.
  scroller: { marginTop: 0 },
  content: { gap: spacing.xl, padding: spacing.xl },
});
