import { useState } from 'react';

/**
 * The invoice or draft as it was last read. A covered screen's query is
 * forgotten after a while, which must not close the form.
 */
export function useRevised<Read extends { id: string }>(
  id: string,
  read: Read | undefined,
): Read | undefined {
  const [last, setLast] = useState(read);
  if (read && read !== last) setLast(read);
  return read ?? (last?.id === id ? last : undefined);
}
