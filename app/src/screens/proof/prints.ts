import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import type { InvoiceFile, Print, PrintRequest } from '@einvoice/core/api/print';
import { Refusal } from '@einvoice/core/refusal';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import type { DialogOutcome, NamedFile } from '../../device/device';
import { useAction, useBackend, useServerQuery, type Action } from '../../state';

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
  job: Action<PrinterJob | DeviceJob>;
  /** The print that the last job recorded. */
  latest: Pick<Print, 'id' | 'state'> | null;
  /** The newest print that still counts from an earlier visit, until this one acts. */
  earlier?: Print;
  /** Takes a print back, and with it the original. */
  cancel: Action<string>;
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

  async function record({ request, key }: PrinterJob): Promise<string> {
    const asked = JSON.stringify(request);
    const used = openKeys.current.get(asked) ?? key ?? uuid();
    openKeys.current.set(asked, used);
    const print = await backend.printInvoice(invoice.id, request, used).catch(unconfirmedPrint);
    openKeys.current.delete(asked);
    setLatest(print);
    return print.id;
  }

  async function takeBack(printId: string): Promise<void> {
    setLatest(await backend.cancelPrint(invoice.id, printId));
  }

  async function handOver({ file, deliver }: DeviceJob, printId?: string): Promise<DialogOutcome> {
    const drawn = await backend.invoiceFile(invoice.id, file, printId);
    return deliver({ ...drawn, name: `${invoice.number}-${file}` });
  }

  async function recordAndHandOver(job: DeviceJob): Promise<void> {
    const printId = await record({ request: {} });
    let outcome: DialogOutcome = 'cancelled';
    try {
      outcome = await handOver(job, printId);
    } finally {
      if (outcome === 'cancelled') await takeBack(printId);
    }
  }

  function dismiss(): void {
    setActed(true);
    setLatest(null);
  }

  const job = useAction(async (asked: PrinterJob | DeviceJob) => {
    dismiss();
    if ('request' in asked) await record(asked);
    // A transaction detail claims no prize, so any number of them may exist.
    else if (asked.file.startsWith('detail.')) await handOver(asked);
    else await recordAndHandOver(asked);
  });
  const cancel = useAction(takeBack, job.reset);

  return { job, latest, earlier, cancel, dismiss };
}

function unconfirmedPrint(error: unknown): NonNullable<Prints['latest']> {
  const id = error instanceof Refusal ? error.extras.printId : undefined;
  if (id === undefined) throw error;
  return { id, state: 'unknown' };
}
