import type { Takings } from '@einvoice/core/api/takings';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServerQuery } from './server-query';

const POLL_MS = 5_000;

/** Nothing is kept for later, so that no drawer is counted against old figures. */
export const useTakings = (date: string): UseQueryResult<Takings> =>
  useServerQuery(['takings', date], (backend) => backend.getTakings({ query: { date } }), {
    refetchInterval: POLL_MS,
    gcTime: 0,
  });
