import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useNumberedInvoice } from '../../queries/print-batches';
import { Button, Row, Text } from '../../ui';
import { batchTexts } from './batch-texts';

/** Leads to an invoice's detail slip, which can be printed without its proof. */
export function SlipButton({ number }: { number: string }): ReactNode {
  const t = useTexts(batchTexts);
  const navigation = useAppNavigation();
  const invoice = useNumberedInvoice(number);
  // A business's detail is on the same piece as its proof.
  if (invoice?.type !== 'B2C') return null;
  const open = (): void => navigation.navigate('Proof', { id: invoice.id, detail: true });
  return (
    <>
      <Text size="caption">{t.slipAlone}</Text>
      <Row>
        <Button kind="plain" icon={Printer} label={t.openSlip} onPress={open} />
      </Row>
    </>
  );
}
