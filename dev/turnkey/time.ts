import { MINUTE, taiwanDate, taiwanTime } from '@einvoice/core/time';

export const compactDate = (date: string): string => date.replaceAll('-', '');

export const dashedDate = (date: string): string => date.replace(/^(....)(..)/, '$1-$2-');

/** `yyyyMMddHHmmssSSS` in Taiwan. */
const stampOf = (at: Date): string =>
  (taiwanDate(at) + taiwanTime(at) + at.toISOString().slice(19)).replace(/\D/g, '');

export const dayOf = (stamp: string): string => stamp.slice(0, 8);

export const hourOf = (stamp: string): string => stamp.slice(8, 10);

/** Stamps name files and key rows, so they differ even while a test's clock stands still. */
export function createStamper(clock: () => Date): () => string {
  let last = 0;
  return () => {
    const now = clock().getTime();
    const setBack = now < last - MINUTE;
    last = setBack ? now : Math.max(now, last + 1);
    return stampOf(new Date(last));
  };
}
