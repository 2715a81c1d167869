import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/theme/tokens';

import { Divider } from './Divider';

type GroupedRowProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** Draws one row's slice of a card, so that a virtualized list looks like a ListGroup. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps) {
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    backgroundColor: colors.surfaceGrouped,
    borderColor: colors.outline,
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
  },
  first: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  last: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
