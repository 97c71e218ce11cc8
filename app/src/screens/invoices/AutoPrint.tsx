import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import Printer from 'lucide-react-native/icons/printer';
import { Fragment, useEffect, useEffectEvent, type ReactNode } from 'react';
import { PrintOutcome } from '../../components/prints/PrintOutcome';
import { printTexts } from '../../components/prints/texts';
import { useTexts } from '../../i18n';
import { usePrinter } from '../../queries/health';
import { usePrints } from '../../queries/prints';
import { Button, Notice } from '../../ui';
import { AutoDrawer } from './Drawer';

/** For a just-issued invoice: opens the drawer, prints any paper, and says how that went. */
export function AutoPrint({ invoice }: { invoice: InvoiceSummary }): ReactNode {
  const printer = usePrinter();
  const needsPaper = invoice.printProof && invoice.status === 'issued';
  return (
    <Fragment key={invoice.id}>
      <AutoDrawer invoiceId={invoice.id} />
      {printer !== null && needsPaper && <PrintOnce invoice={invoice} printer={printer} />}
    </Fragment>
  );
}

function PrintOnce({ invoice, printer }: { invoice: InvoiceSummary; printer: string }): ReactNode {
  const t = useTexts(printTexts);
  const prints = usePrints(invoice);
  const request = { printer };

  const start = useEffectEvent(() => {
    if (!invoice.printed) prints.job.run({ request, key: `print-on-issue-${invoice.id}` });
  });
  useEffect(() => start(), []);

  if (prints.job.busy) return <Notice icon={Printer} text={t.printing(printer)} />;
  const retry = <Button label={t.printOn(printer)} onPress={() => prints.job.run({ request })} />;
  return <PrintOutcome prints={prints} retry={retry} />;
}
