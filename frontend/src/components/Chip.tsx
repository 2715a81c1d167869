import { StyleSheet, View } from 'react-native';

import { accents, colors, radii, sizes, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Makes the chip a checkbox, or with `role` a radio button. */
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  /** `suggestion` is the assistant's emerald chip. */
  variant?: 'filter' | 'suggestion';
  icon?: IconName;
  accessibilityLabel?: string;
  disabled?: boolean;
};

export function Chip({
  label,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  variant = 'filter',
  icon,
  accessibilityLabel = label,
  ...touchableProps
}: ChipProps) {
  const unselectedTone = variant === 'suggestion' ? 'success' : 'neutral';
  const tone = isSelected ? 'primary' : unselectedTone;
  const { container, outline } = accents[tone];
  const backgroundColor = tone === 'neutral' ? colors.field : container;

  return (
    <Touchable
      {...touchableProps}
      accessibilityLabel={accessibilityLabel}
      role={role}
      aria-checked={isSelected}
      haptic="selection"
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor, borderColor: outline }]}>
        {icon && <Icon name={icon} size="sm" tone={tone} />}
        <Text variant="caption" weight="medium" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg - sizes.border,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
  label: { flexShrink: 1 },
});
