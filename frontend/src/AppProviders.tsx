import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ApiProvider } from '@/api/ApiProvider';
import { DialogProvider } from '@/components/DialogProvider';
import { ThemeProvider } from '@/components/ThemeProvider';
import { ToastHost } from '@/components/ToastHost';

/** expo-router mounts SafeAreaProvider above these. */
export function AppProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ApiProvider>
          <ThemeProvider>
            <DialogProvider>{children}</DialogProvider>
            <ToastHost />
          </ThemeProvider>
        </ApiProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
