import { StyleSheet, View } from 'react-native';

import { accents, radii, shadows, sizes, type Accent } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

const CIRCLE_SIZES = {
  sm: { diameter: 32, iconSize: 'sm' },
  md: { diameter: 40, iconSize: 'md' },
  lg: { diameter: 56, iconSize: 'lg' },
  xl: { diameter: 76, iconSize: 'xl' },
} as const;

type IconCircleProps = {
  icon: IconName;
  tone?: Accent;
  size?: keyof typeof CIRCLE_SIZES;
  hasGlow?: boolean;
};

export function IconCircle({ icon, tone = 'primary', size = 'md', hasGlow }: IconCircleProps) {
  const { diameter, iconSize } = CIRCLE_SIZES[size];
  const { container, outline } = accents[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: container, borderColor: outline },
        hasGlow && styles.glow,
      ]}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  glow: { borderWidth: sizes.border, boxShadow: shadows.glow },
});
