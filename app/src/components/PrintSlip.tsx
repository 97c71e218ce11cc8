import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { defineTexts, useTexts } from '../i18n';
import { useCan, usePrinter } from '../queries/health';
import { usePrintSlip, type Slip } from '../queries/slips';
import { Button, ErrorNotice, toast } from '../ui';

const texts = defineTexts({
  en: {
    on: (print: string, printer: string) => `${print} on ${printer}`,
    printed: 'Sent to the printer',
  },
  zh: {
    on: (print, printer) => `${print}（${printer}）`,
    printed: '已送到印表機',
  },
});

/** Prints on the server's printer that this device has chosen, or else through the device. */
export function PrintSlip({ slip, label }: { slip: Slip; label: string }): ReactNode {
  const t = useTexts(texts);
  const chosenPrinter = usePrinter();
  const printer = useCan('cashier') ? chosenPrinter : null;

  const print = usePrintSlip(slip, printer, () => toast(t.printed));

  return (
    <>
      <ErrorNotice error={print.error} />
      <Button
        kind="main"
        icon={Printer}
        label={printer ? t.on(label, printer) : label}
        busy={print.busy}
        onPress={print.run}
      />
    </>
  );
}
