import { hash } from 'node:crypto';

export interface Random {
  /** From `min` to `max`, both included. */
  int(min: number, max: number): number;
  pick<Item>(items: readonly Item[]): Item;
  shuffled<Item>(items: readonly Item[]): Item[];
  text(alphabet: string, length: number): string;
}

export function createRandom(seed: string): Random {
  let drawn = 0;
  const int = (min: number, max: number): number =>
    min + (hash('sha256', `${seed} ${drawn++}`, 'buffer').readUIntBE(0, 6) % (max - min + 1));
  const pick = <Item>(items: readonly Item[]): Item => items[int(0, items.length - 1)] as Item;
  return {
    int,
    pick,
    shuffled(items) {
      const rest = [...items];
      return items.flatMap(() => rest.splice(int(0, rest.length - 1), 1));
    },
    text: (alphabet, length) => Array.from({ length }, () => pick([...alphabet])).join(''),
  };
}
