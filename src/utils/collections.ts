export type Identified = { id: string };

/** Replaces the item with the same id, or prepends `item`. */
export function upsertById<Item extends Identified>(items: Item[], item: Item) {
  return items.some(({ id }) => id === item.id) ? updateById(items, item.id, () => item) : [item, ...items];
}

export function updateById<Item extends Identified>(
  items: Item[],
  id: string,
  getChanges: (item: Item) => NoInfer<Partial<Item>>,
) {
  return items.map((item) => (item.id === id ? { ...item, ...getChanges(item) } : item));
}

export function removeById<Item extends Identified>(items: Item[], id: string) {
  return items.filter((item) => item.id !== id);
}

/** Returns `values` in ascending order, with `value` present once or absent. */
export function setMembership(values: string[], value: string, isMember: boolean) {
  const otherValues = values.filter((otherValue) => otherValue !== value);
  return (isMember ? [...otherValues, value] : otherValues).sort();
}

/** Returns the fields of `values` that differ from `original`. */
export function getChangedFields<Values extends object>(original: NoInfer<Values>, values: Values) {
  const entries = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key as keyof Values]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}
