export function computeSum<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns 0 for no values. */
export function computeMean(values: readonly number[]): number {
  return values.length === 0 ? 0 : computeSum(values, value => value) / values.length;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}
