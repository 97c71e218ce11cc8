interface Waiting<Order, Result> {
  order: Order;
  resolve(result: Promise<Result>): void;
}

/**
 * Lets the orders that arrive while a commit is under way share the next one. There is no timer,
 * so a lone order waits for nothing. `commit` gives a function that answers each of its orders.
 */
export function shareCommits<Order, Result>(
  commit: (orders: Order[]) => Promise<(order: Order) => Promise<Result>>,
  maxOrders: number,
): (order: Order) => Promise<Result> {
  const queue: Waiting<Order, Result>[] = [];
  let draining = false;
  let lastSize = 0;

  async function drain(): Promise<void> {
    draining = true;
    while (queue.length > 0) {
      // Busy callers are split evenly over two commits, so that the server can answer one half
      // while the database commits the other.
      const half = Math.ceil((lastSize + queue.length) / 2);
      const batch = queue.splice(0, Math.min(half, maxOrders));
      lastSize = batch.length;
      const committed = commit(batch.map(({ order }) => order));
      for (const { order, resolve } of batch) resolve(committed.then((answer) => answer(order)));
      await Promise.allSettled([committed]);
    }
    draining = false;
  }

  return (order) =>
    new Promise((resolve) => {
      queue.push({ order, resolve });
      if (!draining) void drain();
    });
}
