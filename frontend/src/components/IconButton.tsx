import { StyleSheet } from 'react-native';

import { colors, radii, sizes, type Tone } from '@/theme/tokens';

import { CountBadge } from './CountBadge';
import type { HapticEffect } from './haptics';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain' | 'primary';
  tone?: Tone;
  badgeCount?: number;
  /** Makes the button a checkbox, gold while selected. */
  isSelected?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  haptic?: HapticEffect;
};

export function IconButton({
  icon,
  variant = 'outlined',
  isSelected,
  tone = isSelected ? 'primary' : 'neutral',
  badgeCount = 0,
  isLoading = false,
  disabled = false,
  ...touchableProps
}: IconButtonProps) {
  const iconTone = variant === 'primary' ? 'onPrimary' : tone;
  return (
    <Touchable
      {...touchableProps}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityValue={badgeCount > 0 ? { text: `${badgeCount} new` } : undefined}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant]]}
    >
      {isLoading ? <Spinner tone={iconTone} /> : <Icon name={icon} tone={iconTone} />}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: {
    backgroundColor: colors.field,
    borderColor: colors.outline,
    borderWidth: sizes.border,
  },
  plain: { backgroundColor: colors.transparent },
  primary: { backgroundColor: colors.primary },
  badge: { position: 'absolute', top: -3, right: -3 },
});
