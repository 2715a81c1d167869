import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

import { FloorGrid } from './FloorGrid';

const TILES = [0, 1, 2].flatMap((gridY) =>
  [0, 1].map((gridX) => ({ id: `${gridX},${gridY}`, gridX, gridY, gridWidth: 1 })),
);

export function FloorGridSkeleton() {
  return (
    <View accessible role="progressbar" accessibilityLabel="Loading">
      <FloorGrid tiles={TILES} renderTile={() => <Skeleton height={148} radius="lg" />} />
    </View>
  );
}
