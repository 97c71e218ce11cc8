import type { Draft, DraftQuery, DraftRequest, DraftSummary } from '@einvoice/core/api/draft';
import type { Invoice } from '@einvoice/core/api/invoice';
import { useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useBackend, usePagedQuery, useServerQuery, type PagedQuery } from './server-query';

const DRAFT_POLL_MS = 2_000;

const draftKey = (id: string): QueryKey => ['draft', id];

export const useDrafts = (query: DraftQuery): PagedQuery<DraftSummary> =>
  usePagedQuery(['drafts', query], (backend, cursor) =>
    backend.listDrafts({ query: { ...query, cursor } }),
  );

/** Follows the draft, since the server or another till may issue it at any moment. */
export const useDraft = (id: string): UseQueryResult<Draft> =>
  useServerQuery(draftKey(id), (backend) => backend.getDraft({ id }), {
    refetchInterval: DRAFT_POLL_MS,
  });

interface DraftWrites {
  issue: () => Promise<Invoice>;
  change: (body: DraftRequest) => Promise<void>;
  schedule: (issueAt: string | null) => Promise<void>;
  drop: () => Promise<void>;
}

/** Each is safe to repeat, so none needs an idempotency key. */
export function useDraftWrites(id: string): DraftWrites {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const show = (draft: Draft): void => void queryClient.setQueryData(draftKey(id), draft);
  return {
    issue: () => backend.issueDraft({ id }),
    change: async (body) => show(await backend.changeDraft({ id, body })),
    schedule: async (issueAt) => show(await backend.scheduleDraft({ id, body: { issueAt } })),
    drop: () => backend.dropDraft({ id }),
  };
}
