import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { accents, colors } from './tokens';
import { fontFamilies } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: accents.primary.container,
    onPrimaryContainer: colors.primary,
    secondary: colors.secondary,
    onSecondary: colors.onPrimary,
    secondaryContainer: accents.success.container,
    onSecondaryContainer: colors.secondary,
    background: colors.background,
    onBackground: colors.onSurface,
    surface: colors.surface,
    onSurface: colors.onSurface,
    surfaceVariant: colors.surfaceVariant,
    onSurfaceVariant: colors.onSurfaceVariant,
    error: colors.error,
    onError: colors.onPrimary,
    outline: colors.outline,
    outlineVariant: colors.divider,
    backdrop: colors.scrim,
  },
};
