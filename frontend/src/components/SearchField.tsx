import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { INPUT_COLOR_PROPS, inputStyles } from './inputStyles';

type SearchFieldProps = {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  maxLength?: number;
};

export function SearchField({ maxLength = 100, ...inputProps }: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[inputStyles.box, styles.box, isFocused && inputStyles.focused]}>
      <Icon name="search" size="sm" tone="muted" />
      <TextInput
        {...INPUT_COLOR_PROPS}
        {...inputProps}
        role="searchbox"
        accessibilityLabel={inputProps.placeholder}
        maxLength={maxLength}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.input, styles.input]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="x"
          variant="plain"
          tone="muted"
          accessibilityLabel="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, paddingLeft: spacing.lg, borderRadius: radii.pill },
  input: { paddingHorizontal: spacing.md },
});
