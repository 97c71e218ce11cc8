import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { useTexts } from '../../i18n';
import { useAction, useBackend, useCan, useDevice, usePrinter } from '../../state';
import { Button, ErrorNotice, toast } from '../../ui';
import { texts } from './texts';

export function PrintSlip({ id }: { id: string }): ReactNode {
  const t = useTexts(texts);
  const backend = useBackend();
  const device = useDevice();
  const chosenPrinter = usePrinter();
  const printer = useCan('cashier') ? chosenPrinter : null;

  const print = useAction(async () => {
    if (!printer) return device.print(await backend.allowanceFile(id, 'slip.pdf'));
    // A slip claims no prize, so each press is a print of its own, even after an unknown outcome.
    await backend.printAllowance(id, printer, uuid());
    return toast(t.printed);
  });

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
