/** Reaches 100 only when `part` is all of `total`. */
export function getPercent(part: number, total: number): number {
  return total > 0 ? Math.min(Math.round((100 * part) / total), part < total ? 99 : 100) : 0;
}
