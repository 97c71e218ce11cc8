import type { Invoice, IssueRequest } from '@einvoice/core/api/invoice';
import { use, useLayoutEffect } from 'react';
import { fieldErrors, isDefinite } from '../../backend/errors';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAction } from '../../queries/action';
import { useHealth } from '../../queries/health';
import { useCacheInvoice } from '../../queries/invoices';
import { isAccountedFor, useLastSale, useSales, type LastSale } from '../../queries/sales';
import { useReachable } from '../../state';
import { oweDrawer } from '../../state/drawer';
import { useOwedReissues } from '../../state/owed-reissues';
import { useUsualPayment } from '../../state/preferences';
import { useIsMounted } from '../../ui/mounted';
import { CheckoutPlace } from './checkout-place';
import { checkedSale } from './checks';
import { usePendingLookUp } from './customer/look-up';
import { requestOf } from './values';
import { showNote, showRefusal } from './feedback';
import { FIRST_PRICE, previewOf, useSaleForm } from './form';
import { leftOver } from './left-over';
import { hasBarcodes } from './menu/products';
import { ShownMenu } from './menu/steady-menu';
import { texts } from './texts';
import { closeSentForm, NEW_SALE, useSending, useTill, useTillStore } from './till';

export interface Issuing {
  /** False while the server is away, or the last sale is not accounted for. */
  ready: boolean;
  busy: boolean;
  error: unknown;
  lastSale: LastSale | undefined;
  submit: () => void;
  /** The two ways on from a last sale that turns out to have been issued. */
  openLastSale: (invoice: Invoice) => void;
  startAnother: (invoice: Invoice) => void;
}

/** A replacement for the same cash total has been paid already. */
function movesCash(invoice: Invoice, original: Invoice | undefined): boolean {
  const paid = original?.status === 'voided' && original.payment === 'cash' && original.totalAmount;
  return invoice.payment === 'cash' && invoice.status === 'issued' && invoice.totalAmount !== paid;
}

export function useIssuing(original: Invoice | undefined): Issuing {
  const t = useTexts(texts);
  const formName = original?.id ?? NEW_SALE;
  const { toSubmit } = use(CheckoutPlace);
  const isOpen = useIsMounted();
  const form = useSaleForm();
  const navigation = useAppNavigation();
  const till = useTillStore();
  const sales = useSales();
  const owed = useOwedReissues();
  const cacheInvoice = useCacheInvoice();
  const { features } = useHealth();
  const usualPayment = useUsualPayment();
  const awaitCustomer = usePendingLookUp();
  const opensOnSearch = hasBarcodes(use(ShownMenu));

  async function acknowledge(invoice: Invoice): Promise<void> {
    await sales.acknowledge();
    till.setState({ lastIssued: invoice });
  }

  async function showResult(invoice: Invoice): Promise<void> {
    cacheInvoice(invoice);
    if (movesCash(invoice, original)) oweDrawer(invoice.id);
    navigation.replace('Invoice', { id: invoice.id, issued: true });
    await acknowledge(invoice);
  }

  const send = useAction(async (request: IssueRequest) => {
    const earlier = till.getState().sent;
    const sent = { formName };
    // A look-up may find the invoice first, and the till may have gone on to the next sale.
    const isAwaited = (): boolean => till.getState().sent === sent;
    till.setState({ sent, sending: true });

    const invoice = await sales.submit(request, formName).catch((error: unknown) => {
      if (!isAwaited()) throw error;
      till.setState({ sent: isDefinite(error) ? earlier : sent, sending: false });
      if (!isDefinite(error)) sales.note({ outcome: 'unknown' });
      if (isOpen.current) showRefusal(fieldErrors(error), request);
      throw error;
    });
    if (request.replaces) void owed.drop(request.replaces);
    if (!isAwaited()) return;
    closeSentForm(till, formName, invoice);
    // If the cashier has gone elsewhere, the key stays, and the next look-up tells them.
    if (isOpen.current) await showResult(invoice);
  });

  const lastSale = useLastSale({ enabled: !send.busy });
  const found = lastSale.data?.outcome === 'issued' && lastSale.data;
  useLayoutEffect(() => {
    if (!found) return;
    const { invoice, formName: name = NEW_SALE } = found;
    closeSentForm(till, name, invoice, (values) => leftOver(values, invoice, features));
  }, [till, found, features]);

  const isHolding = useTill(({ holding }) => Boolean(holding));
  const busy = (useSending() && !isHolding) || send.busy;
  const ready = useReachable() && isAccountedFor(lastSale.data) && !isHolding;

  async function submit(): Promise<void> {
    if (!ready || busy) return;
    const sale = checkedSale(form, features, toSubmit);
    if (!sale) return;
    if (awaitCustomer) {
      till.setState({ sending: true });
      const answered = await awaitCustomer();
      till.setState({ sending: false });
      if (!isOpen.current) return;
      if (!answered) return showNote({ text: t.customerUnread });
      const { totalAmount } = previewOf(form.getValues(), features).sale;
      if (totalAmount !== sale.totalAmount) return showNote({ text: t.totalChanged });
    }
    const values = form.getValues();
    const request = requestOf({ ...values, payment: values.payment ?? usualPayment });
    send.run(original?.status === 'voided' ? { ...request, replaces: original.id } : request);
  }

  return {
    ready,
    busy,
    // An error in a field is shown there, for as long as the field has it.
    error: fieldErrors(send.error).length > 0 ? null : (send.error ?? lastSale.error),
    lastSale: busy ? undefined : lastSale.data,
    submit: () => void submit(),
    openLastSale: (invoice) => void showResult(invoice),
    startAnother(invoice) {
      form.setFocus(opensOnSearch ? 'search' : FIRST_PRICE);
      void acknowledge(invoice).then(send.reset);
    },
  };
}
