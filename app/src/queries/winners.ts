import type {
  Draw,
  PostalAddress,
  Winner,
  WinnerImport,
  WinnerQuery,
} from '@einvoice/core/api/winner';
import { lastDrawnPeriod } from '@einvoice/core/winners/last-draw';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAction, type Action } from './action';
import { useHealth } from './health';
import { usePickFile } from './pick-file';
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

export function useImportWinners(
  onImported: (result: WinnerImport) => void,
): Action & { fileName: string } {
  const backend = useBackend();
  const pickFile = usePickFile();
  const [fileName, setFileName] = useState('');
  const action = useAction(async () => {
    const file = await pickFile();
    setFileName(file?.name ?? '');
    if (file) onImported(await backend.importWinners({ body: file }));
  });
  return { ...action, fileName };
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

/** The server keeps a print for as long as it is marked as posted. */
export function useCancelPrizeOriginal(id: string): () => Promise<void> {
  const backend = useBackend();
  return async () => {
    await backend.unmarkProofPosted({ id });
    const { items } = await backend.listPrints({ id });
    for (const print of items.filter(({ forPrize, copy }) => forPrize && copy === 'original'))
      await backend.cancelPrint({ id, printId: print.id, body: { confirm: true } });
  };
}
