import { MAX_PAGE_SIZE } from '@einvoice/core/api/page';
import type {
  BookletCount,
  Branch,
  ImportedTrack,
  Track,
  TrackAssignment,
  TrackImport,
  TrackRequest,
  TrackRetirement,
  TrackStart,
} from '@einvoice/core/api/track';
import { total } from '@einvoice/core/money';
import { useAction, type Action } from './action';
import { useCan, useHealth } from './health';
import { usePickFile } from './pick-file';
import { rereadOverview } from './sellers';
import { useBackend, usePagedQuery, useServerQuery, type PagedQuery } from './server-query';

export const useTracks = (): PagedQuery<Track> =>
  usePagedQuery(['tracks'], (backend, cursor) =>
    backend.listTracks({ query: { cursor, limit: MAX_PAGE_SIZE } }),
  );

/** How many more invoices this period's tracks can number. Any device may start a track. */
export function useNumbersLeft(): number | undefined {
  const period = useHealth().currentPeriod;
  return useServerQuery(
    ['numbers-left', period],
    async (backend) => {
      const { items } = await backend.listTracks({ query: { period, limit: MAX_PAGE_SIZE } });
      const active = items.filter(({ state }) => state === 'active');
      return total(active, 'remaining');
    },
    { refetchInterval: 5_000 },
  ).data;
}

export function useAddTrack(track: TrackRequest, onDone: () => void): Action {
  const backend = useBackend();
  return useAction(() => backend.addTrack({ body: track }), onDone);
}

/** Asks for the platform's file. The tracks that it adds wait until they are started. */
export function useImportTracks(onImported: (result: TrackImport) => void): Action {
  const backend = useBackend();
  const pickFile = usePickFile();
  return useAction(async () => {
    const file = await pickFile();
    if (file) onImported(await backend.importTracks({ query: { wait: true }, body: file }));
  });
}

/** It runs with the part of the track that is this server's. */
export function useStartTrack(
  { id, seller }: ImportedTrack,
  onDone: (started: Track) => void,
): Action<TrackStart> {
  const backend = useBackend();
  return useAction(
    ({ firstNo, lastNo }) =>
      backend.startTrack({ id, seller: seller?.taxId, body: { firstNo, lastNo } }),
    onDone,
  );
}

/** For tracks that no other system shares. */
export function useStartWholeTracks(onDone: () => void): Action<ImportedTrack[]> {
  const backend = useBackend();
  return useAction(async (tracks) => {
    for (const { id, seller } of tracks)
      await backend.startTrack({ id, seller: seller?.taxId, body: {} });
  }, onDone);
}

export type Retirement = 'stop' | 'delete';

export function useRetireTrack(
  id: string,
  how: Retirement,
  onDone: () => void,
): Action<TrackRetirement> {
  const backend = useBackend();
  return useAction(async (retirement) => {
    if (how === 'stop') await backend.stopTrack({ id, body: retirement });
    else await backend.deleteTrack({ id, query: retirement });
  }, onDone);
}

const BRANCHES_POLL_MS = 5000;

/** None unless this is a head office's administrator. */
export function useBranches(): Branch[] {
  const isAdmin = useCan('admin');
  const { data } = useServerQuery(['branches', isAdmin], (backend) => backend.listBranches({}), {
    enabled: isAdmin,
    refetchInterval: ({ state }) => !!state.data?.items.length && BRANCHES_POLL_MS,
  });
  return data?.items ?? [];
}

export function useAssignBooklets(id: string, onDone: () => void): Action<TrackAssignment> {
  const backend = useBackend();
  return useAction(
    (body, key) => backend.assignBooklets({ id, body, key }).finally(rereadOverview),
    onDone,
  );
}

/** `id` is the branch's track's. */
export function useTakeBackBooklets(id: string, onDone: () => void): Action<BookletCount> {
  const backend = useBackend();
  return useAction(
    (body, key) => backend.takeBackBooklets({ id, body, key }).finally(rereadOverview),
    onDone,
  );
}
