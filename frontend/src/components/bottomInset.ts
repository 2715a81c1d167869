import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/tokens';

/** True for the screens that the floating tab bar covers. */
export const HasTabBarContext = createContext(false);

export function useSafeBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the height at the bottom of the screen that the home bar and the tab bar cover. */
export function useBottomInset(): number {
  const safeBottomInset = useSafeBottomInset();
  return use(HasTabBarContext) ? safeBottomInset + sizes.tabBar : safeBottomInset;
}
