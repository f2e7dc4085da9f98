import {getItem} from '../plan/getItem.ts';

/** Returns a number in [0, 1). */
export type Random = () => number;

/** Creates a Mulberry32 generator, whose sequence depends only on `seed`. */
export function createRandom(seed: number): Random {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Returns an integer in [0, `limit`). */
export function drawInteger(random: Random, limit: number): number {
  return Math.floor(random() * limit);
}

export function drawItem<Item>(random: Random, items: readonly Item[]): Item {
  return getItem(items, drawInteger(random, items.length));
}

export function shuffleItems<Item>(random: Random, items: Item[]): void {
  for (let index = items.length - 1; index > 0; index--) {
    const otherIndex = drawInteger(random, index + 1);
    const item = getItem(items, index);
    items[index] = getItem(items, otherIndex);
    items[otherIndex] = item;
  }
}
