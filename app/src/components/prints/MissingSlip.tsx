import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useNumberedInvoice } from '../../queries/numbered-invoice';
import { Button, Notice } from '../../ui';
import { batchTexts } from './batch-texts';

interface MissingSlipProps {
  number: string;
  onClose: () => void;
}

/** Leads to an invoice's detail slip, which can be printed without its proof. */
export function MissingSlip({ number, onClose }: MissingSlipProps): ReactNode {
  const t = useTexts(batchTexts);
  const words = useWords();
  const navigation = useAppNavigation();
  const invoice = useNumberedInvoice(number);
  // A business's detail is on the same piece as its proof.
  if (invoice?.type !== 'B2C') return null;
  const open = (): void => navigation.navigate('Proof', { id: invoice.id, detail: true });
  return (
    <Notice title={t.slipMissing(number)} text={t.slipAlone}>
      <Button icon={Printer} label={t.openSlip} onPress={open} />
      <Button kind="plain" label={words.close} onPress={onClose} />
    </Notice>
  );
}
