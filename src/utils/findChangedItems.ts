import isEqual from 'fast-deep-equal';

/** The `items` that have no deeply equal item in `previousItems`. */
export function findChangedItems<Item>(previousItems: Item[], items: Item[]): Item[] {
  return items.filter(item => !previousItems.some(previousItem => isEqual(previousItem, item)));
}
