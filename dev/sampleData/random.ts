import seedrandom from 'seedrandom';

export interface Random {
  /** From `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: ArrayLike<Item>): Item;
  nextString(alphabet: string, length: number): string;
}

export function createRandom(seed: number): Random {
  const nextFloat = seedrandom.alea(String(seed));

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFloat() * (max - min + 1));
  }

  function pickItem<Item>(items: ArrayLike<Item>): Item {
    return items[nextInteger(0, items.length - 1)] as Item;
  }

  return {
    nextInteger,
    pickItem,
    nextString: (alphabet, length) =>
      Array.from({length}, () => pickItem(alphabet)).join(''),
  };
}
