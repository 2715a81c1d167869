import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { getErrorMessage, type MessagesByCode } from '@/api/errors';
import { accents, colors, radii, shadows, sizes, spacing } from '@/theme/tokens';

import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { STATUS_ICONS } from './Notice';
import { Text } from './Text';

type ToastType = 'success' | 'error' | 'info';

const VISIBILITY_DURATIONS = { success: 3000, info: 4000, error: 6000 };

export function showToast({ type, message }: { type: ToastType; message: string }): void {
  if (type !== 'info') {
    playHaptic(type);
  }
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_DURATIONS[type] });
}

export function showErrorToast(error: unknown, messagesByCode?: MessagesByCode): void {
  showToast({ type: 'error', message: getErrorMessage(error, messagesByCode) });
}

function renderToast(type: ToastType, message: string | undefined) {
  return (
    <View style={[styles.toast, { borderColor: accents[type].outline }]}>
      <Icon name={STATUS_ICONS[type]} tone={type} />
      <Text variant="bodySmall" weight="medium" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => renderToast('success', text1),
  error: ({ text1 }) => renderToast('error', text1),
  info: ({ text1 }) => renderToast('info', text1),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: sizes.screenMargin,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    backgroundColor: colors.surfaceVariant,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
