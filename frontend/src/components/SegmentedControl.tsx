import { StyleSheet, View } from 'react-native';

import { accents, colors, radii, sizes, spacing } from '@/theme/tokens';

import type { Option } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
};

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                tone={isSelected ? 'primary' : 'muted'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    // Segments share the spare width. More padding breaks words at 130% text size.
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  selectedSegment: {
    backgroundColor: accents.primary.container,
    borderColor: accents.primary.outline,
  },
});
