import { useState } from 'react';

/**
 * A record as it was last read. A covered screen's query is forgotten after a while, which must not
 * close a form and lose what was typed.
 */
export function useLastRead<Read>(id: string, read: Read | undefined): Read | undefined {
  const [last, setLast] = useState({ id, read });
  if (read === undefined) return last.id === id ? last.read : undefined;
  if (read !== last.read) setLast({ id, read });
  return read;
}
