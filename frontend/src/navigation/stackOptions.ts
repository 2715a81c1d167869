import { colors } from '@/theme/tokens';

/** Screens draw their own headers. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
};
