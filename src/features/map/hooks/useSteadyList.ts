import { useState } from 'react';

/** Keeps a list's identity while its items stay alike, so that a screen may build it anew on each render. */
export function useSteadyList<Item>(
  list: readonly Item[],
  isAlike: (one: Item, other: Item) => boolean,
): readonly Item[] {
  const [steady, setSteady] = useState(list);
  const isUnchanged =
    list === steady || (list.length === steady.length && list.every((item, at) => isAlike(item, steady[at])));
  if (!isUnchanged) setSteady(list);
  return isUnchanged ? steady : list;
}
