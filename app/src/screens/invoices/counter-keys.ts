import { kindOfCode } from '@einvoice/core/invoices/carrier';
import { readProofBarcode, type ScannedProof } from '@einvoice/core/invoices/proof-barcode';
import { findByBarcode } from '@einvoice/core/products/barcode';
import { loadErrorText, useLanguage, useTexts } from '../../i18n';
import { useShortcut } from '../../keyboard/keys';
import { useCan } from '../../queries/health';
import { useFindInvoice } from '../../queries/invoices';
import { useMenu } from '../../queries/products';
import { holdScannedCode } from '../../state/scanned-code';
import { toast } from '../../ui';
import { listTexts } from './list-texts';

interface Destinations {
  openInvoice: (id: string) => void;
  startSale: () => void;
}

/**
 * Between sales: F2 starts the next one. Gives the function that takes a scanned code, where a
 * proof's opens its invoice and a product's, a carrier's or a donation code starts a sale with it.
 */
export function useCounterKeys({
  openInvoice,
  startSale,
}: Destinations): (code: string) => boolean {
  const t = useTexts(listTexts);
  const language = useLanguage();
  const findInvoice = useFindInvoice();
  const canIssue = useCan('cashier');
  const menu = useMenu().data;
  useShortcut('F2', () => canIssue && startSale());

  async function find(proof: ScannedProof): Promise<void> {
    const found = await findInvoice(proof);
    if (found) openInvoice(found.id);
    else toast(t.notOurs(proof.number));
  }

  return (code) => {
    const proof = readProofBarcode(code);
    if (proof) {
      find(proof).catch(async (error: unknown) => toast(await loadErrorText(error, language)));
      return true;
    }
    if (!canIssue || !(kindOfCode(code) ?? findByBarcode(menu, code))) return false;
    holdScannedCode(code);
    startSale();
    return true;
  };
}
