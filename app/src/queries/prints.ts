import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import type { InvoiceFile, Print, PrintRequest } from '@einvoice/core/api/print';
import { Refusal } from '@einvoice/core/refusal';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { fileAt, type Backend } from '../backend/backend';
import type { DialogOutcome, NamedFile } from '../device/device';
import { useSellerStorage } from '../state/per-seller';
import { useAction, type Action } from './action';
import { useBackend, useServerQuery } from './server-query';
import { acceptDelivery, dropPrint, dropUndelivered, markAwaited } from './undelivered-prints';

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
  showCancelled: (print: Print) => void;
  dismiss: () => void;
}

const readFile = (
  backend: Backend,
  id: string,
  file: InvoiceFile,
  print?: string,
): Promise<NamedFile> => backend[fileAt(`/invoices/:id/${file}`)]({ id, query: { print } });

/** The server draws what the next print would be, marked as a preview, and records nothing. */
export const useProofPreview = (id: string, file: InvoiceFile): UseQueryResult<NamedFile> =>
  useServerQuery(['proof', id, file], (backend) => readFile(backend, id, file), { gcTime: 0 });

/** Puts an invoice on paper or in a file. A proof is recorded first, so there is one original. */
export function usePrints({ id, printed }: InvoiceSummary): Prints {
  const backend = useBackend();
  const storage = useSellerStorage();
  const [latest, setLatest] = useState<Prints['latest']>(null);
  const [acted, setActed] = useState(false);
  const history = useServerQuery(['prints', id], () => backend.listPrints({ id }), {
    enabled: printed && !acted,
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
    const print = await backend
      .printInvoice({ id, body: request, key: used })
      .catch(unconfirmedPrint);
    openKeys.current.delete(asked);
    setLatest(print);
  }

  async function recordAndHandOver({ file, deliver }: DeviceJob): Promise<void> {
    const key = uuid();
    await markAwaited(storage, id, key);
    const print = await backend.printInvoice({ id, body: {}, key });
    let outcome: DialogOutcome = 'cancelled';
    try {
      const drawn = await readFile(backend, id, file, print.id);
      // From here paper may exist, even if the app is closed before the dialog answers.
      if (await acceptDelivery(storage, id, key)) outcome = await deliver(drawn);
    } finally {
      setLatest(outcome === 'done' ? print : await dropPrint(backend, storage, id, key));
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
      await asked.deliver(await readFile(backend, id, asked.file));
      return;
    }
    await dropUndelivered(backend, storage, id);
    await ('file' in asked ? recordAndHandOver(asked) : record(asked));
  });

  function showCancelled(print: Print): void {
    job.reset();
    setActed(true);
    setLatest(print);
  }

  return { invoiceId: id, job, latest, earlier, showCancelled, dismiss };
}

function unconfirmedPrint(error: unknown): NonNullable<Prints['latest']> {
  if (!(error instanceof Refusal) || error.extras.printId === undefined) throw error;
  return {
    id: error.extras.printId,
    state: 'unknown',
    printerError: error.extras.printerFault && error,
  };
}
