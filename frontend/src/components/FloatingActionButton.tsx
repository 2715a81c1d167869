import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/theme/tokens';

import { useBottomInset } from './bottomInset';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const FLOATING_ACTION_SIZE = 56;

export type FloatingAction = { accessibilityLabel: string; onPress: () => void; icon?: IconName };

export function FloatingActionButton({ icon = 'plus', ...touchableProps }: FloatingAction) {
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable {...touchableProps} haptic="light" style={[styles.button, { bottom }]}>
      <Icon name={icon} size="lg" tone="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: sizes.screenMargin,
    width: FLOATING_ACTION_SIZE,
    height: FLOATING_ACTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
