/** What a step of the loop is told each time that it runs. */
export interface Pass {
  /** Whether to look at all that is in flight, and not only where news is likely. */
  thorough: boolean;
  /** A long step ends after its batch, as when the server is stopping. */
  signal: AbortSignal;
}

export type Step = (pass: Pass) => Promise<void>;

/** How many messages one transaction handles. A void of any of them waits for it. */
export const BATCH_SIZE = 500;

export const inBatches = <Item>(items: Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
