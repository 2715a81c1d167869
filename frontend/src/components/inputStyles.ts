import { Platform, StyleSheet, type TextInputProps } from 'react-native';

import { applyOpacity, colors, radii, sizes, spacing } from '@/theme/tokens';
import { inputTypography } from '@/theme/typography';

export const INPUT_COLOR_PROPS = {
  placeholderTextColor: colors.onSurfaceMuted,
  // Android paints this color behind the selected text as it is; iOS adds the transparency itself.
  selectionColor: Platform.OS === 'android' ? applyOpacity(colors.primary, 0.4) : colors.primary,
  selectionHandleColor: colors.primary,
  cursorColor: colors.primary,
  keyboardAppearance: 'dark',
} as const satisfies TextInputProps;

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radii.md,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // The box draws the focus ring, so the input's own outline is off.
  input: {
    ...inputTypography,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
