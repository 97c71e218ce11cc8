import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import type { InvoiceFile, Print, PrintRequest } from '@einvoice/core/api/print';
import { Refusal } from '@einvoice/core/refusal';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import type { DialogOutcome, NamedFile } from '../../device/device';
import { useAction, useBackend, useServerQuery, type Action } from '../../state';
import { acceptDelivery, dropPrint, dropUndelivered, markAwaited } from './undelivered';

/** For one of the server's printers. */
interface PrinterJob {
  request: PrintRequest;
  /** An idempotency key, for a job that must not repeat even after a restart. */
  key?: string;
}

/** For the device's print, save or share dialog. */
export interface DeviceJob {
  file: InvoiceFile;
  deliver: (file: NamedFile) => Promise<DialogOutcome>;
}

export interface Prints {
  invoiceId: string;
  job: Action<PrinterJob | DeviceJob>;
  /** The print that the last job recorded, and why the printer stopped during it. */
  latest: (Pick<Print, 'id' | 'state'> & { printerError?: Refusal }) | null;
  /** The newest print that still counts from an earlier visit, until this one acts. */
  earlier?: Print;
  showCancelled(print: Print): void;
  dismiss(): void;
}

/** Puts an invoice on paper or in a file. A proof is recorded first, so there is one original. */
export function usePrints(invoice: InvoiceSummary): Prints {
  const backend = useBackend();
  const [latest, setLatest] = useState<Prints['latest']>(null);
  const [acted, setActed] = useState(false);
  const history = useServerQuery(['prints', invoice.id], () => backend.prints(invoice.id), {
    enabled: invoice.printed && !acted,
    gcTime: 0,
  });
  // Beside a job that failed, "Nothing came out" would take back paper that did come out.
  const earlier = acted
    ? undefined
    : history.data?.items.find(({ state }) => state !== 'cancelled');
  // A key is kept until its print is known, so trying again finds that print and makes no other.
  const openKeys = useRef(new Map<string, string>());

  async function record({ request, key }: PrinterJob): Promise<void> {
    const asked = JSON.stringify(request);
    const used = openKeys.current.get(asked) ?? key ?? uuid();
    openKeys.current.set(asked, used);
    const print = await backend.printInvoice(invoice.id, request, used).catch(unconfirmedPrint);
    openKeys.current.delete(asked);
    setLatest(print);
  }

  async function recordAndHandOver({ file, deliver }: DeviceJob): Promise<void> {
    const key = uuid();
    await markAwaited(invoice.id, key);
    const print = await backend.printInvoice(invoice.id, {}, key);
    let outcome: DialogOutcome = 'cancelled';
    try {
      const drawn = await backend.invoiceFile(invoice.id, file, print.id);
      // From here paper may exist, even if the app is closed before the dialog answers.
      if (await acceptDelivery(invoice.id, key)) outcome = await deliver(drawn);
    } finally {
      setLatest(outcome === 'done' ? print : await dropPrint(backend, invoice.id, key));
    }
  }

  function dismiss(): void {
    setActed(true);
    setLatest(null);
  }

  const job = useAction(async (asked: PrinterJob | DeviceJob) => {
    dismiss();
    // A transaction detail claims no prize, so any number of them may exist.
    if ('file' in asked && asked.file.startsWith('detail.')) {
      await asked.deliver(await backend.invoiceFile(invoice.id, asked.file));
      return;
    }
    await dropUndelivered(backend, invoice.id);
    await ('file' in asked ? recordAndHandOver(asked) : record(asked));
  });

  function showCancelled(print: Print): void {
    job.reset();
    setActed(true);
    setLatest(print);
  }

  return { invoiceId: invoice.id, job, latest, earlier, showCancelled, dismiss };
}

function unconfirmedPrint(error: unknown): NonNullable<Prints['latest']> {
  if (!(error instanceof Refusal) || error.extras.printId === undefined) throw error;
  return {
    id: error.extras.printId,
    state: 'unknown',
    printerError: error.extras.printerFault && error,
  };
}
