import { View, type DimensionValue } from 'react-native';

import { colors, radii } from '@/theme/tokens';

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: keyof typeof radii };

/** One placeholder shape. SkeletonList composes the usual layouts. */
export function Skeleton({ width = '100%', height = 12, radius = 'pill' }: SkeletonProps) {
  return (
    <View style={{ width, height, borderRadius: radii[radius], backgroundColor: colors.divider }} />
  );
}
