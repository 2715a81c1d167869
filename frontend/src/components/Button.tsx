import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '@/api/useIsOffline';
import { accents, colors, radii, sizes, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { OfflineHint } from './OfflineHint';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BUTTON_VARIANTS = {
  primary: { tone: 'onPrimary', backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { tone: 'default', backgroundColor: colors.field, borderColor: colors.outline },
  tonal: {
    tone: 'primary',
    backgroundColor: accents.primary.fill,
    borderColor: accents.primary.outline,
  },
  destructive: {
    tone: 'error',
    backgroundColor: accents.error.fill,
    borderColor: accents.error.outline,
  },
} as const;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_VARIANTS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Defaults to `label`. Set it where several buttons on one screen share a label. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  disabled?: boolean;
  /** Disables the button while offline and explains why below it. */
  requiresConnection?: boolean;
  /** Shares the width of a Row equally with its siblings. */
  flex?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  isLoading = false,
  disabled = false,
  requiresConnection = false,
  flex = false,
}: ButtonProps) {
  const isBlockedOffline = useIsOffline() && requiresConnection;
  const { tone, ...variantStyle } = BUTTON_VARIANTS[variant];

  return (
    <View style={[styles.container, flex && styles.flex]}>
      <Touchable
        accessibilityLabel={accessibilityLabel}
        aria-busy={isLoading}
        disabled={disabled || isLoading || isBlockedOffline}
        onPress={onPress}
        style={[styles.button, styles[size], variantStyle]}
      >
        {isLoading && <Spinner tone={tone} />}
        {icon && !isLoading && <Icon name={icon} size="sm" tone={tone} />}
        <Text variant="label" tone={tone} align="center" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {isBlockedOffline && <OfflineHint />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  flex: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: sizes.screenMargin },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
