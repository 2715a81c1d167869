import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { colors, sizes } from '@/theme/tokens';

import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Column';
import { FadeIn } from './FadeIn';
import { Text } from './Text';

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmDialogProps = ConfirmOptions & { onClose: (isConfirmed: boolean) => void };

// Paper's Dialog renders in a portal below native modal screens; a native Modal covers them.
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
}: ConfirmDialogProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onClose(false)}
    >
      <View style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.content} bounces={false}>
          <FadeIn>
            <Card isPadded={false}>
              <Column gap="xl" padding="xl">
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
              </Column>
            </Card>
          </FadeIn>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flexGrow: 1, justifyContent: 'center', padding: sizes.screenMargin },
});
