import type {
  Import,
  ImportInput,
  ImportOrder,
  ImportState,
  ImportSummary,
  OrderState,
} from '@einvoice/core/api/import';
import { MAX_ORDER_FILE_MEGABYTES } from '@einvoice/core/imports/limits';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { isRefused } from '../backend/errors';
import { useDevice } from '../state';
import { useAction, type Action } from './action';
import { usePickFile } from './pick-file';
import { useBackend, usePagedQuery, useServerQuery, type PagedQuery } from './server-query';

/** One that waits for its user is followed too, since another device may answer it. */
const POLL_MS: Record<ImportState, number | false> = {
  reading: 500,
  needs_input: 5_000,
  previewed: 5_000,
  issuing: 1_000,
  done: false,
  failed: false,
};

function useKeep(): (found: Import) => void {
  const queryClient = useQueryClient();
  return (found) => void queryClient.setQueryData(['import', found.id], found);
}

export const useImports = (): PagedQuery<ImportSummary> =>
  usePagedQuery(['imports'], (backend, cursor) => backend.listImports({ query: { cursor } }));

function nullIfGone(error: unknown): null {
  if (isRefused(error, 'not_found')) return null;
  throw error;
}

/** Another device may print what it issued, and mail may yet take the place of paper. */
const pollMs = ({ state, awaitsPrint }: Import): number | false =>
  awaitsPrint ? 5_000 : POLL_MS[state];

/** Null once it has been discarded, or has expired. */
export const useImport = (id: string): UseQueryResult<Import | null> =>
  useServerQuery(['import', id], (backend) => backend.getImport({ id }).catch(nullIfGone), {
    refetchInterval: ({ state: { data } }) => (data ? pollMs(data) : false),
  });

/** Orders change only while they are issued, so at other times each page is read just once. */
export function useImportOrders(of: Import, state?: OrderState): PagedQuery<ImportOrder> {
  const moving = of.state === 'issuing' && !of.failure;
  const version = moving ? null : [of.state, of.file?.choices, of.ready, of.faulty];
  return usePagedQuery(
    ['import-orders', of.id, state, version],
    (backend, cursor) => backend.listImportOrders({ id: of.id, query: { state, cursor } }),
    { gcTime: 0, ...(!moving && { refetchInterval: false, staleTime: 'static' }) },
  );
}

/** Asks for a file and sends it. `fileName` is null until one has been picked. */
export function useUploadOrders(
  onUploaded: (id: string) => void,
): Action & { fileName: string | null } {
  const backend = useBackend();
  const keep = useKeep();
  const pickFile = usePickFile();
  const [fileName, setFileName] = useState<string | null>(null);
  const action = useAction(async () => {
    setFileName(null);
    const file = await pickFile(MAX_ORDER_FILE_MEGABYTES);
    if (!file) return;
    setFileName(file.name);
    const made = await backend.createImport({ query: { name: file.name }, body: file });
    keep(made);
    onUploaded(made.id);
  });
  return { ...action, fileName };
}

export function useAnswerImport(id: string, onAnswered?: () => void): Action<ImportInput> {
  const backend = useBackend();
  const keep = useKeep();
  return useAction(async (body) => keep(await backend.answerImport({ id, body })), onAnswered);
}

/** The server refuses if the preview no longer has this count and total. */
export function useConfirmImport({ id, ready, totalAmount }: ImportSummary): Action {
  const backend = useBackend();
  const keep = useKeep();
  return useAction(async () =>
    keep(await backend.issueImport({ id, query: { ready, totalAmount } })),
  );
}

/** For `ConfirmButton`s, which make actions of them. */
export function useEndImport(id: string): Record<'stop' | 'discard', () => Promise<void>> {
  const backend = useBackend();
  const keep = useKeep();
  return {
    stop: async () => keep(await backend.stopImport({ id })),
    // After a lost reply, the second try finds it gone.
    discard: async () => void (await backend.discardImport({ id }).catch(nullIfGone)),
  };
}

export function useSaveTemplate(): Action {
  const backend = useBackend();
  const device = useDevice();
  return useAction(async () => device.save(await backend.getImportTemplate({})));
}

/** It is named after the order file, so that one evening's result is not taken for another's. */
export function useSaveResult({ id, name }: ImportSummary): Action {
  const backend = useBackend();
  const device = useDevice();
  return useAction(async () => {
    const file = await backend.getImportResult({ id });
    const stem = name?.replace(/\.\w+$/, '').replace(/[/\\#?]/g, '_');
    await device.save(stem ? { ...file, name: `${stem}-${file.name}` } : file);
  });
}
