import { addPeriods } from '@einvoice/core/period';
import type { UseQueryResult } from '@tanstack/react-query';
import { useHealth } from './health';
import { useServerQuery } from './server-query';

/** The names of the tills that sold in a period. With no period, in this one or the last. */
export function useTills(asked: string | undefined): UseQueryResult<string[]> {
  const { currentPeriod } = useHealth();
  const periods = asked ? [asked] : [currentPeriod, addPeriods(currentPeriod, -1)];
  return useServerQuery(['tills', periods], async (backend) => {
    const pages = await Promise.all(
      periods.map((period) => backend.listTills({ query: { period } })),
    );
    return [...new Set(pages.flatMap(({ items }) => items.map(({ name }) => name)))].sort();
  });
}
