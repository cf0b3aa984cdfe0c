export function splitIntoBatches<Item>(
  items: Item[],
  batchSize: number,
): Item[][] {
  const batches: Item[][] = [];
  for (let index = 0; index < items.length; index += batchSize) {
    batches.push(items.slice(index, index + batchSize));
  }
  return batches;
}
