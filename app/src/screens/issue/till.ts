import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import { create } from 'zustand';
import { useStores } from '../../state';
import type { Draft } from './draft';

/** What outlives the form. It is in memory only, since the device stores no sale's content. */
interface Till {
  /** The new sale under `NEW_SALE`, and each reissue under its original's id. */
  drafts: Record<string, Draft | undefined>;
  /** Goes up when a draft is closed, so that its form starts afresh. */
  formKey: number;
  /** The invoices whose reissue is unfinished. The last one comes before any new sale. */
  reissues: string[];
  /** The number that each invoice was last issued again under. */
  reissuedAs: Record<string, string | undefined>;
  /** The submit that may have made an invoice. */
  sent?: { draftName: string };
  /** Whether its reply is still awaited. */
  sending: boolean;
  lastIssued?: InvoiceSummary;
}

export const NEW_SALE = 'new';

export const useTill = create<Till>(() => ({
  drafts: {},
  formKey: 0,
  reissues: [],
  reissuedAs: {},
  sending: false,
}));

useStores.subscribe(() => useTill.setState(useTill.getInitialState(), true));

/** The form takes no entries meanwhile, since they could not be on the invoice. */
export const useSending = (): boolean => useTill(({ sending }) => sending);

export const keepDraft = (name: string, draft: Draft): void =>
  useTill.setState(({ drafts }) => ({ drafts: { ...drafts, [name]: draft } }));

export const startReissue = (id: string): void =>
  useTill.setState(({ reissues }) => ({ reissues: [...without(reissues, id), id] }));

/** `next` is what the form then starts from. */
export const closeDraft = (name: string, next?: Draft): void =>
  useTill.setState(({ drafts, formKey, reissues }) => ({
    drafts: { ...drafts, [name]: next },
    formKey: formKey + 1,
    reissues: without(reissues, name),
  }));

/** What is entered from now on is the next customer's, even if an unanswered sale had the same. */
export function clearDraft(name: string): void {
  if (useTill.getState().sent?.draftName === name) useTill.setState({ sent: undefined });
  closeDraft(name);
}

/** Closes, once, the draft that this invoice was made from. `leftOver` saves what the next sale needs. */
export function closeSentDraft(
  name: string,
  { number }: InvoiceSummary,
  leftOver?: (draft: Draft) => Draft,
): void {
  const { sent, drafts, reissuedAs } = useTill.getState();
  useTill.setState({ sent: undefined, sending: false });
  if (name === NEW_SALE) {
    if (sent) closeDraft(name, drafts[name] && leftOver?.(drafts[name]));
  } else if (reissuedAs[name] !== number) {
    useTill.setState({ reissuedAs: { ...reissuedAs, [name]: number } });
    closeDraft(name);
  }
}

const without = (names: string[], name: string): string[] =>
  names.filter((other) => other !== name);
