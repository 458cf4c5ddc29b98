export const sumBy = (items, getValue) =>
  items.reduce((sum, item) => sum + getValue(item), 0);

/** Returns a copy of `items` in ascending order, calling `getKey` once each. */
export const sortBy = (items, getKey) =>
  items
    .map(item => ({item, key: getKey(item)}))
    .sort((left, right) => left.key - right.key)
    .map(({item}) => item);

export const shuffleItems = (items, getRandomNumber) =>
  sortBy(items, () => getRandomNumber());

/** Returns the share of `items` that satisfy `predicate`, or 0 for no items. */
export const getShare = (items, predicate) =>
  items.filter(predicate).length / Math.max(items.length, 1);
