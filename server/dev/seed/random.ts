import {createHash} from 'node:crypto';

export interface Random {
  /** Returns an integer from `min` to `max`, inclusive. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32BE();

  function getFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  return {
    getInteger: (min, max) => min + Math.floor(getFraction() * (max - min + 1)),
    getBoolean: probability => getFraction() < probability,
    pickItem(items) {
      const item = items[Math.floor(getFraction() * items.length)];
      if (item === undefined) {
        throw new RangeError('items is empty');
      }
      return item;
    },
  };
}
