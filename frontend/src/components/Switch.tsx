import { Pressable, StyleSheet } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

import { sizes, spacing } from '@/theme/tokens';

import { playHaptic } from './haptics';
import { Row } from './Row';
import { Text } from './Text';

export type SwitchProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Adds the padding of a ListGroup row. */
  isInset?: boolean;
};

/** The platform's switch, beside a label that also toggles it. */
export function Switch({ label, description, value, onChange, disabled, isInset }: SwitchProps) {
  function toggleValue() {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <Row gap="lg" style={isInset && styles.inset}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={toggleValue}
        style={styles.label}
      >
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
      </Pressable>
      <PaperSwitch
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        onValueChange={toggleValue}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.md },
  label: { flex: 1, justifyContent: 'center', gap: spacing.xxs, minHeight: sizes.touchTarget },
});
