import type { Winner, WinnerQuery } from '@einvoice/core/api/winner';
import { usePagedQuery, type PagedQuery } from './server-query';

export const useWinners = (query: WinnerQuery): PagedQuery<Winner> =>
  usePagedQuery(['winners', query], (backend, cursor) =>
    backend.listWinners({ query: { ...query, cursor } }),
  );
