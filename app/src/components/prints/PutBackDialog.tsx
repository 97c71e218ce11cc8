import type { PrintBatch } from '@einvoice/core/api/print';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useCancelBatch } from '../../queries/print-batches';
import { ConfirmDialog, Notice, Select } from '../../ui';
import { batchTexts } from './batch-texts';

interface PutBackDialogProps {
  batch: PrintBatch;
  onPutBack: () => void;
  onClose: () => void;
}

/** Lets the cashier say from where on no proof came out. */
export function PutBackDialog({ batch, onPutBack, onClose }: PutBackDialogProps): ReactNode {
  const t = useTexts(batchTexts);
  const { id, numbers, state } = batch;
  // A wrong guess makes a second original, so only a number that was just asked about is filled in.
  const isNamed = state === 'unknown' || numbers.length === 1;
  const [from, setFrom] = useState(isNamed ? numbers.length - 1 : null);
  const cancel = useCancelBatch(id, onPutBack);
  return (
    <ConfirmDialog
      destructive
      title={t.someDidNot}
      confirmLabel={t.putBack}
      disabled={from === null}
      busy={cancel.busy}
      error={cancel.error}
      onConfirm={() => from !== null && cancel.run({ from: numbers[from], confirm: true })}
      onClose={onClose}
    >
      <Select
        label={t.firstMissing}
        hint={isNamed && numbers.length > 1 ? t.orEarlier : t.onlyProofs}
        options={numbers.map((label, value) => ({ label, value }))}
        value={from}
        onChange={setFrom}
      />
      {from !== null && (
        <Notice tone="warn" title={t.waitAgain(numbers.length - from)} text={t.twoOriginals} />
      )}
    </ConfirmDialog>
  );
}
