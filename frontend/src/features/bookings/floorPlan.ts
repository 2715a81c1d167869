import type { Schemas } from '@/api/types';

export type GridPlacement = Pick<Schemas['Space'], 'gridX' | 'gridY' | 'gridWidth'>;

/** The columns that fit on a phone without scrolling. */
export const VISIBLE_COLUMN_COUNT = 2;

export function placementsOverlap(first: GridPlacement, second: GridPlacement): boolean {
  return (
    first.gridY === second.gridY &&
    first.gridX < second.gridX + second.gridWidth &&
    second.gridX < first.gridX + first.gridWidth
  );
}

export function compareFloors(first: string, second: string): number {
  return first.localeCompare(second, undefined, { numeric: true });
}

export function listFloors(spaces: { floor: string }[]): string[] {
  return [...new Set(spaces.map((space) => space.floor))].sort(compareFloors);
}

function createIndexes(count: number, firstIndex = 0): number[] {
  return Array.from({ length: count }, (_, offset) => firstIndex + offset);
}

function sortUniqueIndexes(indexes: number[]): number[] {
  return [...new Set(indexes)].sort((first, second) => first - second);
}

/** The first `minCount` values of `gridX`, and any others in use. */
export function listColumnIndexes(placements: GridPlacement[], minCount: number): number[] {
  const usedIndexes = placements.flatMap(({ gridX, gridWidth }) => createIndexes(gridWidth, gridX));
  return sortUniqueIndexes([...createIndexes(minCount), ...usedIndexes]);
}

/** The first `minCount` values of `gridY`, those in use, and the one below each of those. */
export function listRowIndexes(placements: GridPlacement[], minCount: number): number[] {
  const usedIndexes = placements.flatMap(({ gridY }) => [gridY, gridY + 1]);
  return sortUniqueIndexes([...createIndexes(minCount), ...usedIndexes]);
}

/** The first position in the visible columns, in reading order, that overlaps no placement. */
export function findFreePlacement(placements: GridPlacement[], gridWidth: number): GridPlacement {
  const columnIndexes = createIndexes(VISIBLE_COLUMN_COUNT - gridWidth + 1);
  for (let gridY = 0; ; gridY += 1) {
    const freePlacement = columnIndexes
      .map((gridX) => ({ gridX, gridY, gridWidth }))
      .find((candidate) => !placements.some((other) => placementsOverlap(other, candidate)));
    if (freePlacement) {
      return freePlacement;
    }
  }
}

/** Groups by `gridY`, left to right. The API allows a shared cell, which gives an extra row. */
export function arrangeInRows<Placement extends GridPlacement>(
  placements: Placement[],
): Placement[][] {
  const sortedPlacements = [...placements].sort(
    (first, second) => first.gridY - second.gridY || first.gridX - second.gridX,
  );
  const rows: Placement[][] = [];
  for (const placement of sortedPlacements) {
    const row = rows.find((candidate) =>
      candidate.every(
        (other) => other.gridY === placement.gridY && !placementsOverlap(other, placement),
      ),
    );
    if (row) {
      row.push(placement);
    } else {
      rows.push([placement]);
    }
  }
  return rows;
}
