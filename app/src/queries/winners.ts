import type {
  Draw,
  PostalAddress,
  Winner,
  WinnerImport,
  WinnerQuery,
} from '@einvoice/core/api/winner';
import { lastDrawnPeriod } from '@einvoice/core/winners/last-draw';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '../state';
import { useAction, type Action } from './action';
import { useHealth } from './health';
import { useBackend, usePagedQuery, useServerQuery, type PagedQuery } from './server-query';

/** The latest period that has been drawn, or has winners. */
export function useLatestLottery(): UseQueryResult<string> {
  const drawn = lastDrawnPeriod(useHealth().serverTime);
  return useServerQuery(['latest-lottery', drawn], async (backend) => {
    const [newest] = (await backend.listWinners({ query: { limit: 1 } })).items;
    return newest && newest.period > drawn ? newest.period : drawn;
  });
}

export const useDraw = (period: string): UseQueryResult<Draw> =>
  useServerQuery(['draw', period], (backend) => backend.getDraw({ period }), {
    refetchInterval: 5_000,
  });

export const useWinners = (query: WinnerQuery): PagedQuery<Winner> =>
  usePagedQuery(['winners', query], (backend, cursor) =>
    backend.listWinners({ query: { ...query, cursor } }),
  );

export function useImportWinners(onImported: (result: WinnerImport) => void): Action {
  const backend = useBackend();
  const device = useDevice();
  return useAction(async () => {
    const file = await device.pickFile();
    if (file) onImported(await backend.importWinners({ body: file }));
  });
}

export function useConfirmNoWinners(period: string): () => Promise<void> {
  const backend = useBackend();
  return async () => void (await backend.confirmNoWinners({ period }));
}

export function useMarkNotified(id: string): () => Promise<void> {
  const backend = useBackend();
  return async () => void (await backend.markWinnerNotified({ id }));
}

export function useSaveAddress(id: string, onSaved: () => void): Action<PostalAddress> {
  const backend = useBackend();
  return useAction((body) => backend.saveWinnerAddress({ id, body }), onSaved);
}

/** It runs with whether the proof is in the post. */
export function useMarkPosted(id: string, onMarked: (winner: Winner) => void): Action<boolean> {
  const backend = useBackend();
  return useAction(
    (posted) => (posted ? backend.markProofPosted({ id }) : backend.unmarkProofPosted({ id })),
    onMarked,
  );
}
