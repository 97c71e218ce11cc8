import { MAX_PAGE_SIZE } from '@einvoice/core/api/page';
import type {
  Track,
  TrackImport,
  TrackRequest,
  TrackRetirement,
  TrackStart,
} from '@einvoice/core/api/track';
import { total } from '@einvoice/core/money';
import { useDevice } from '../state';
import { useAction, type Action } from './action';
import { useHealth } from './health';
import { useBackend, usePagedQuery, useServerQuery, type PagedQuery } from './server-query';

export const useTracks = (): PagedQuery<Track> =>
  usePagedQuery(['tracks'], (backend, cursor) =>
    backend.listTracks({ query: { cursor, limit: MAX_PAGE_SIZE } }),
  );

/** How many more invoices this period's tracks can number. */
export function useNumbersLeft(): number | undefined {
  const period = useHealth().currentPeriod;
  return useServerQuery(['numbers-left', period], async (backend) => {
    const { items } = await backend.listTracks({ query: { period, limit: MAX_PAGE_SIZE } });
    const active = items.filter(({ state }) => state === 'active');
    return total(active, 'remaining');
  }).data;
}

export function useAddTrack(track: TrackRequest, onDone: () => void): Action {
  const backend = useBackend();
  return useAction(() => backend.addTrack({ body: track }), onDone);
}

/** Asks for the platform's file. The tracks that it adds wait until they are started. */
export function useImportTracks(onImported: (result: TrackImport) => void): Action {
  const backend = useBackend();
  const device = useDevice();
  return useAction(async () => {
    const file = await device.pickFile();
    if (file) onImported(await backend.importTracks({ query: { wait: true }, body: file }));
  });
}

/** It runs with the part of the track that is this server's. */
export function useStartTrack(id: string, onDone: (started: Track) => void): Action<TrackStart> {
  const backend = useBackend();
  return useAction(
    ({ firstNo, lastNo }) => backend.startTrack({ id, body: { firstNo, lastNo } }),
    onDone,
  );
}

/** For tracks that no other system shares. */
export function useStartWholeTracks(onDone: () => void): Action<Track[]> {
  const backend = useBackend();
  return useAction(async (tracks) => {
    for (const { id } of tracks) await backend.startTrack({ id, body: {} });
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
