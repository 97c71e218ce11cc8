import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import { create } from 'zustand';
import { useStores } from '../../state';
import type { Draft } from './draft';

/** What outlives the form. It is in memory only, since the device stores no sale's content. */
interface Till {
  /** The new sale under `NEW_SALE`, and each reissue under its voided invoice's id. */
  drafts: Record<string, Draft | undefined>;
  lastIssued?: InvoiceSummary;
  /** A code that was scanned before the form was open. */
  scanned?: string;
}

export const NEW_SALE = 'new';

export const useTill = create<Till>(() => ({ drafts: {} }));

useStores.subscribe(() => useTill.setState(useTill.getInitialState(), true));

export const keepDraft = (name: string, draft: Draft | undefined): void =>
  useTill.setState(({ drafts }) => ({ drafts: { ...drafts, [name]: draft } }));
