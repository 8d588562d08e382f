export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** Items that `ids` leaves out come last, as on the server. */
export function inOrderOf<Item extends { id: string }>(
  ids: readonly string[],
  items: readonly Item[],
): Item[] {
  const placeOf = ({ id }: Item): number => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return [...items].sort((one, other) => placeOf(one) - placeOf(other));
}
