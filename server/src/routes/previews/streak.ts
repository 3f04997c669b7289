/** Counts the consecutive items from the start of `items` that satisfy `predicate`. */
export function countStreak<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  const endIndex = items.findIndex(item => !predicate(item));
  return endIndex === -1 ? items.length : endIndex;
}
