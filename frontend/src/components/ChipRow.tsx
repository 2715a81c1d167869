import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

/** Scrolls sideways to the screen's edges. Set `wrap` inside a card or a form. */
export function ChipRow({ children, wrap = false }: PropsWithChildren<{ wrap?: boolean }>) {
  if (wrap) {
    return <View style={styles.wrapped}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xxs },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
