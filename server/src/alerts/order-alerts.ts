import { total } from '@einvoice/core/money';
import type { AlertCheck } from './check';

export const draftsFailed: AlertCheck = async ({ store, clock }) => {
  const overdue = await store.drafts.overdue(clock());
  return overdue ? [{ kind: 'drafts_failed', ...overdue }] : [];
};

export const importsStalled: AlertCheck = async ({ store }) => {
  const stalled = await store.imports.stalled();
  return stalled.length > 0 ? [{ kind: 'import_stalled', count: total(stalled, 'ready') }] : [];
};
