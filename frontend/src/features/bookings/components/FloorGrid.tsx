import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import {
  arrangeInRows,
  listColumnIndexes,
  VISIBLE_COLUMN_COUNT,
  type GridPlacement,
} from '../floorPlan';

const TILE_GAP = spacing.md;

type FloorGridProps<Tile> = { tiles: Tile[]; renderTile: (tile: Tile) => ReactNode };

/** Two columns fill the screen; a wider floor scrolls sideways. */
export function FloorGrid<Tile extends GridPlacement & { id: string }>({
  tiles,
  renderTile,
}: FloorGridProps<Tile>) {
  const columnIndexes = listColumnIndexes(tiles, VISIBLE_COLUMN_COUNT);
  const isScrollable = columnIndexes.length > VISIBLE_COLUMN_COUNT;
  // Leaves the edge of the third column in view.
  const nextColumnInset = isScrollable ? spacing.xl : 0;
  const visibleWidth = useWindowDimensions().width - 2 * sizes.screenMargin - nextColumnInset;
  const columnPitch = (visibleWidth + TILE_GAP) / VISIBLE_COLUMN_COUNT;

  function getTileStyle(tile: Tile, previousTile: Tile | undefined) {
    const firstEmptyColumn = previousTile
      ? columnIndexes.indexOf(previousTile.gridX) + previousTile.gridWidth
      : 0;
    return {
      width: tile.gridWidth * columnPitch - TILE_GAP,
      marginLeft: (columnIndexes.indexOf(tile.gridX) - firstEmptyColumn) * columnPitch,
    };
  }

  return (
    <ScrollView
      horizontal
      scrollEnabled={isScrollable}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {arrangeInRows(tiles).map((row) => (
        <View key={row[0]?.id} style={styles.row}>
          {row.map((tile, index) => (
            <View key={tile.id} style={getTileStyle(tile, row[index - 1])}>
              {renderTile(tile)}
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -sizes.screenMargin },
  content: { flexDirection: 'column', gap: TILE_GAP, paddingHorizontal: sizes.screenMargin },
  row: { flexDirection: 'row', gap: TILE_GAP },
});
