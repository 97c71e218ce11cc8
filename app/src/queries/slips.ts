import { v4 as uuid } from 'uuid';
import type { Backend } from '../backend/backend';
import type { NamedFile } from '../device/device';
import { useDevice } from '../state';
import { useAction, type Action } from './action';
import { useBackend } from './server-query';

/** Paper that claims no prize, so each press is a print of its own, even after an unknown outcome. */
export interface Slip {
  pdf: (backend: Backend) => Promise<NamedFile>;
  print: (backend: Backend, printer: string) => Promise<unknown>;
}

export const allowanceSlip = (id: string): Slip => ({
  pdf: (backend) => backend.getAllowancesSlipPdf({ id }),
  print: (backend, printer) => backend.printAllowance({ id, body: { printer }, key: uuid() }),
});

export const takingsSlip = (date: string, issuedBy: string | undefined): Slip => ({
  pdf: (backend) => backend.getTakingsSlipPdf({ query: { date, issuedBy } }),
  print: (backend, printer) => backend.printTakings({ body: { date, issuedBy, printer } }),
});

/** Without one of the server's printers, it opens the device's print dialog. */
export function usePrintSlip(slip: Slip, printer: string | null, onSent: () => void): Action {
  const backend = useBackend();
  const device = useDevice();
  return useAction(async () => {
    if (!printer) return device.print(await slip.pdf(backend));
    await slip.print(backend, printer);
    return onSent();
  });
}
