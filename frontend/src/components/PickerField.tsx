import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { inputStyles } from './inputStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

type PickerFieldProps = FieldProps & {
  valueText: string | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
};

/** Looks like a text field and opens a picker: of options, dates, people or files. */
export function PickerField({
  valueText,
  onPress,
  placeholder = 'Choose',
  icon = 'chevron-down',
  disabled,
  ...fieldProps
}: PickerFieldProps) {
  return (
    <Field {...fieldProps}>
      <Touchable
        accessibilityLabel={fieldProps.label}
        accessibilityValue={{ text: valueText || placeholder }}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[inputStyles.box, styles.box, fieldProps.error !== undefined && inputStyles.invalid]}
      >
        <Text tone={valueText ? 'default' : 'muted'} numberOfLines={2} flex>
          {valueText || placeholder}
        </Text>
        <Icon name={icon} tone="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
