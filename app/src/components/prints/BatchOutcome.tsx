import type { PrintBatch } from '@einvoice/core/api/print';
import { Refusal } from '@einvoice/core/refusal';
import { useState, type ReactNode } from 'react';
import { useErrorText, useTexts, useWords } from '../../i18n';
import { useCancelBatch } from '../../queries/print-batches';
import { useMayCancel } from '../../queries/print-cancellation';
import { Button, ConfirmDialog, Notice, Select } from '../../ui';
import { batchTexts } from './batch-texts';
import { printTexts } from './texts';

interface BatchProps {
  batch: PrintBatch;
  /** With null, it has been looked at and can go. */
  onChange: (batch: PrintBatch | null) => void;
}

/** Says how a batch went, and lets the cashier say from where on nothing came out. */
export function BatchOutcome({ batch, note, onChange }: BatchProps & { note: string }): ReactNode {
  const t = useTexts(batchTexts);
  const { outcome, adminTakesBack } = useTexts(printTexts);
  const words = useWords();
  const errorText = useErrorText();
  const mayCancel = useMayCancel()(batch);
  const [asking, setAsking] = useState(false);
  const { state, numbers, printerFault } = batch;
  const dismiss = (): void => onChange(null);

  if (state === 'cancelled') {
    return (
      <Notice text={outcome.cancelled}>
        <Button label={words.close} onPress={dismiss} />
      </Notice>
    );
  }
  const stopped = state === 'unknown';
  const lines = [
    printerFault && errorText(new Refusal('printer_unreachable', '', { printerFault })),
    stopped && numbers.length > 1 && t.before(numbers.length - 1),
    !stopped && [...new Set([numbers[0], numbers.at(-1)])].join(' – '),
    mayCancel ? t.lookAtPaper : adminTakesBack,
    note,
  ];
  return (
    <Notice
      tone={stopped || printerFault ? 'warn' : 'plain'}
      title={stopped ? t.stoppedAt(numbers.at(-1) ?? '') : t.printed(numbers.length)}
      text={lines.filter(Boolean).join('\n')}
    >
      <Button label={t.allCameOut} onPress={dismiss} />
      {mayCancel && <Button label={t.someDidNot} onPress={() => setAsking(true)} />}
      {asking && (
        <PutBackDialog batch={batch} onChange={onChange} onClose={() => setAsking(false)} />
      )}
    </Notice>
  );
}

function PutBackDialog({
  batch,
  onChange,
  onClose,
}: BatchProps & { onClose: () => void }): ReactNode {
  const t = useTexts(batchTexts);
  const { id, numbers, printer } = batch;
  // A printer most often fails at the last that it took, and a print dialog is cancelled whole.
  const [from, setFrom] = useState(printer ? numbers.length - 1 : 0);
  const cancel = useCancelBatch(id, (rest) => {
    onClose();
    onChange(rest);
  });
  return (
    <ConfirmDialog
      destructive
      title={t.someDidNot}
      confirmLabel={t.putBack}
      busy={cancel.busy}
      error={cancel.error}
      onConfirm={() => cancel.run({ from: numbers[from], confirm: true })}
      onClose={onClose}
    >
      <Select
        label={t.firstMissing}
        options={numbers.map((label, value) => ({ label, value }))}
        value={from}
        onChange={setFrom}
      />
      <Notice tone="warn" title={t.waitAgain(numbers.length - from)} text={t.twoOriginals} />
    </ConfirmDialog>
  );
}
