/** The item of a fixed table, such as the twenty signs, where a miss would be a bug. */
export function itemAt<Item>(table: readonly Item[], index: number): Item {
  const item = table[index];
  if (item === undefined) throw new RangeError(`No item ${index} in a table of ${table.length}`);
  return item;
}
