import { StyleSheet } from 'react-native';

import { sizes, spacing, type Tone } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type TextLinkProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  accessibilityLabel?: string;
  disabled?: boolean;
};

/** A borderless action with a full-size touch target. */
export function TextLink({
  label,
  icon,
  tone = 'primary',
  accessibilityLabel = label,
  ...touchableProps
}: TextLinkProps) {
  return (
    <Touchable {...touchableProps} accessibilityLabel={accessibilityLabel} style={styles.link}>
      {icon && <Icon name={icon} size="sm" tone={tone} />}
      <Text variant="bodySmall" weight="medium" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
