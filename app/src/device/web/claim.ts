const held = new Set<string>();

/** A Web Lock is held until its task ends, or else until the window closes or crashes. */
export async function claim(name: string): Promise<boolean> {
  // An insecure page has no locks, but neither can it connect to a server.
  if (held.has(name) || !isSecureContext) return true;
  return new Promise((resolve) => {
    void navigator.locks.request(name, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      if (!lock) return null;
      held.add(name);
      return new Promise<never>(() => {});
    });
  });
}
