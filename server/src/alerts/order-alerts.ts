import { total } from '@einvoice/core/money';
import type { AlertCheck } from './check';

export const draftsFailed: AlertCheck = async ({ store, clock }) => {
  const count = await store.drafts.countFailed(clock());
  return count > 0 ? [{ kind: 'drafts_failed', count }] : [];
};

export const importsStalled: AlertCheck = async ({ store }) => {
  const stalled = await store.imports.stalled();
  return stalled.length > 0 ? [{ kind: 'import_stalled', count: total(stalled, 'ready') }] : [];
};
