import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { usePrintSlip } from '../../queries/allowances';
import { useCan, usePrinter } from '../../queries/health';
import { Button, ErrorNotice, toast } from '../../ui';
import { texts } from './texts';

export function PrintSlip({ id }: { id: string }): ReactNode {
  const t = useTexts(texts);
  const chosenPrinter = usePrinter();
  const printer = useCan('cashier') ? chosenPrinter : null;

  const print = usePrintSlip(id, printer, () => toast(t.printed));

  return (
    <>
      <ErrorNotice error={print.error} />
      <Button
        kind="main"
        icon={Printer}
        label={printer ? t.printOn(printer) : t.print}
        busy={print.busy}
        onPress={print.run}
      />
    </>
  );
}
