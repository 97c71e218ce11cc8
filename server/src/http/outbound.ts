interface Outbound extends Pick<RequestInit, 'headers' | 'body'> {
  /** What errors call the address, which itself may hold a secret. */
  name: string;
  /** For the whole exchange, with the reading of the answer. */
  patienceMs: number;
}

/** Follows no redirect, since that could lead to an address that no setting allows. */
export const postTo = (
  url: string,
  { name, patienceMs, ...content }: Outbound,
): Promise<Response> =>
  fetch(url, {
    ...content,
    method: 'POST',
    redirect: 'manual',
    signal: AbortSignal.timeout(patienceMs),
  }).catch(({ message, cause }: Error & { cause?: NodeJS.ErrnoException }) => {
    throw new Error(`${name} does not answer: ${cause?.code ?? cause?.message ?? message}.`);
  });
