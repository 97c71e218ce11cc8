import type { DraftRequest } from '@einvoice/core/api/draft';
import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { perSeller } from '../../state/per-seller';
import type { SaleValues } from './values';

/** What outlives the form. It is in memory only, since the device stores no sale's content. */
interface Till {
  /** The new sale under `NEW_SALE`, and each reissue under its original's id. */
  forms: Record<string, SaleValues | undefined>;
  /** Goes up when a form is closed, so that the next starts afresh. */
  formKey: number;
  /** The invoices whose reissue is unfinished. The last one comes before any new sale. */
  reissues: string[];
  /** The number of the last invoice that was made from each one, as a repeat or a reissue. */
  lastCopies: Record<string, string | undefined>;
  /** The submit that may have made an invoice. */
  sent?: { formName: string };
  /** The new sale, from when it is sent to be held until the server has answered. */
  holding?: { request: DraftRequest; key: string };
  /** Whether the reply to either is still awaited. */
  sending: boolean;
  lastIssued?: InvoiceSummary;
}

export const NEW_SALE = 'new';

export type TillStore = StoreApi<Till>;

export const newTill = (): TillStore =>
  createStore<Till>(() => ({
    forms: {},
    formKey: 0,
    reissues: [],
    lastCopies: {},
    sending: false,
  }));

/** Each seller has its own, so that a switch neither moves nor loses a sale. */
const useSellersTill = perSeller(newTill);

/** For a form that has nothing to do with the sale in hand. */
export const OwnTill = createContext<TillStore | null>(null);

export function useTillStore(): TillStore {
  const sellers = useSellersTill();
  return use(OwnTill) ?? sellers;
}

export const useTill = <Part>(select: (till: Till) => Part): Part =>
  useStore(useTillStore(), select);

/** The form takes no entries meanwhile, since they could not be on the invoice. */
export const useSending = (): boolean => useTill(({ sending }) => sending);

export const keepForm = (till: TillStore, name: string, values: SaleValues): void =>
  till.setState(({ forms }) => ({ forms: { ...forms, [name]: values } }));

export const startReissue = (till: TillStore, id: string): void =>
  till.setState(({ reissues }) => ({ reissues: [...without(reissues, id), id] }));

/** `next` is what the form then starts from. */
export const closeForm = (till: TillStore, name: string, next?: SaleValues): void =>
  till.setState(({ forms, formKey, reissues }) => ({
    forms: { ...forms, [name]: next },
    formKey: formKey + 1,
    reissues: without(reissues, name),
  }));

/** What is entered from now on is the next customer's, even if an unanswered sale had the same. */
export function clearForm(till: TillStore, name: string): void {
  if (till.getState().sent?.formName === name) till.setState({ sent: undefined });
  closeForm(till, name);
}

/** Closes, once, the form that this invoice was made from. `leftOver` saves what the next sale needs. */
export function closeSentForm(
  till: TillStore,
  name: string,
  { number }: InvoiceSummary,
  leftOver?: (values: SaleValues) => SaleValues,
): void {
  const { sent, forms, lastCopies } = till.getState();
  till.setState({ sent: undefined, sending: false });
  if (name === NEW_SALE) {
    if (sent) closeForm(till, name, forms[name] && leftOver?.(forms[name]));
  } else if (lastCopies[name] !== number) {
    till.setState({ lastCopies: { ...lastCopies, [name]: number } });
    closeForm(till, name);
  }
}

const without = (names: string[], name: string): string[] =>
  names.filter((other) => other !== name);
