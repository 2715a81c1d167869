import Feather from '@expo/vector-icons/Feather';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { useFonts } from 'expo-font';
import { DarkTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { PaperProvider } from 'react-native-paper';

import { paperTheme } from '@/theme/paperTheme';
import { colors } from '@/theme/tokens';

const FONTS = { Geist_400Regular, Geist_500Medium, Geist_600SemiBold, ...Feather.font };
const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background },
};

export function ThemeProvider({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  // After a fontError the app renders in the system font instead of staying blank.
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar style="light" />
      <NavigationThemeProvider value={NAVIGATION_THEME}>{children}</NavigationThemeProvider>
    </PaperProvider>
  );
}
