import { hash } from 'node:crypto';

/** Seeded choices. Each user has a stream of its own, so that timing cannot reorder them. */
export function createChance(seed: number, user: string) {
  let draws = 0;
  const below = (limit: number) =>
    hash('sha1', `${seed} ${user} ${draws++}`, 'buffer').readUInt32BE() % limit;
  return {
    below,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
    shuffled<Item>(items: readonly Item[]) {
      const rest = [...items];
      return items.flatMap(() => rest.splice(below(rest.length), 1));
    },
  };
}

export type Chance = ReturnType<typeof createChance>;
