// This is group commit. A commit waits for the disk, and takes about as long for thirty sales as
// for one. So while one commit is under way, the calls that arrive wait in a queue, and then go
// together in the next. There is no timer: a call that finds nothing under way goes at once.

interface Waiting<Call, Result> {
  call: Call;
  resolve: (result: Promise<Result>) => void;
}

/**
 * `commit` does a group's work, and gives a function that answers each call in it. If `commit`
 * fails, all of them fail. If one answer fails, its neighbours are not touched.
 */
export function shareCommits<Call, Result>(
  commit: (calls: Call[]) => Promise<(call: Call) => Result | Promise<Result>>,
  maxGroupSize: number,
): (call: Call) => Promise<Result> {
  const queue: Waiting<Call, Result>[] = [];
  let draining = false;
  let lastSize = 0;

  async function drain(): Promise<void> {
    draining = true;
    while (queue.length > 0) {
      // If all the busy callers went in one group, the server would idle while the database
      // commits, and the database while the server answers. So a group takes only half of them,
      // counting those of the last group, who will soon be back.
      const half = Math.ceil((lastSize + queue.length) / 2);
      const group = queue.splice(0, Math.min(half, maxGroupSize));
      lastSize = group.length;
      const committed = commit(group.map(({ call }) => call));
      for (const { call, resolve } of group) resolve(committed.then((answer) => answer(call)));
      await Promise.allSettled([committed]);
    }
    draining = false;
  }

  return (call) =>
    new Promise((resolve) => {
      queue.push({ call, resolve });
      if (!draining) void drain();
    });
}
