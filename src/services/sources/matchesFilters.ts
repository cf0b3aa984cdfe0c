/** Evaluates the constraints of `getEqualityConstraints(filters)` for a cached document. */
export function matchesFilters<Item extends object>(
  item: Item,
  filters: { [Field in keyof NoInfer<Item>]?: Item[Field] | null },
): boolean {
  return Object.entries(filters).every(
    ([field, value]) => value === null || item[field as keyof Item] === value,
  );
}
