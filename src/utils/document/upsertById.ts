/** Replaces the element with `item`'s id, or appends `item` when there is none. */
export function upsertById<Item extends { id: string }>(items: readonly Item[], item: Item): Item[] {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((existing) => (existing.id === item.id ? item : existing));
}
