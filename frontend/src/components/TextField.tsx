import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { opacities, spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { INPUT_COLOR_PROPS, inputStyles } from './inputStyles';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style' | 'secureTextEntry' | 'numberOfLines'> & {
    ref?: Ref<TextInput>;
    /** Hides the text and adds the show/hide button. */
    isPassword?: boolean;
    /** Shows a counter. Unlike `maxLength` it never truncates pasted text: the schema rejects it. */
    characterLimit?: number;
    /** The initial height of a `multiline` field. */
    lineCount?: number;
    trailing?: ReactNode;
  };

export function TextField({
  label,
  hint,
  error,
  isPassword = false,
  characterLimit,
  lineCount = 4,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const characterCount = inputProps.value?.length ?? 0;
  const counter = characterLimit
    ? `${characterCount.toLocaleString()} / ${characterLimit.toLocaleString()}`
    : undefined;
  const multilineHeight = lineCount * typography.body.lineHeight + 2 * spacing.md;

  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
          inputProps.editable === false && styles.disabled,
        ]}
      >
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          {...INPUT_COLOR_PROPS}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          secureTextEntry={isPassword && !isPasswordVisible}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyles.input,
            inputProps.multiline && [styles.multiline, { minHeight: multilineHeight }],
          ]}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            tone="muted"
            icon={isPasswordVisible ? 'eye-off' : 'eye'}
            accessibilityLabel={isPasswordVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  disabled: { opacity: opacities.disabled },
});
