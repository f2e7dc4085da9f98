export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  }
  return item;
}
