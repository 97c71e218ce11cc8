import type { PrintBatch } from '@einvoice/core/api/print';
import { Refusal } from '@einvoice/core/refusal';
import { useState, type ReactNode } from 'react';
import { useErrorText, useTexts, useWords } from '../../i18n';
import { useMayCancel } from '../../queries/print-cancellation';
import { Button, Notice, Row, Stack, Text } from '../../ui';
import { batchTexts } from './batch-texts';
import { PutBackDialog } from './PutBackDialog';
import { printTexts } from './texts';

const MAX_LISTED = 4;

interface BatchOutcomeProps {
  batch: PrintBatch;
  note: string;
  onAnswered: () => void;
  /** The printer stopped at this number, but after its proof. */
  onWhole: (number: string) => void;
}

/** Says how a batch went, and asks what came out. */
export function BatchOutcome({ batch, note, onAnswered, onWhole }: BatchOutcomeProps): ReactNode {
  const t = useTexts(batchTexts);
  const { outcome, adminTakesBack } = useTexts(printTexts);
  const words = useWords();
  const errorText = useErrorText();
  const mayCancel = useMayCancel()(batch);
  const [asking, setAsking] = useState(false);
  const { state, numbers, printerFault } = batch;

  if (state === 'cancelled') {
    return (
      <Notice text={outcome.cancelled}>
        <Button label={words.close} onPress={onAnswered} />
      </Notice>
    );
  }
  const stopped = state === 'unknown';
  const [first = '', last = ''] = [numbers[0], numbers.at(-1)];
  const lines = [
    printerFault && errorText(new Refusal('printer_unreachable', '', { printerFault })),
    stopped && numbers.length > 1 && t.before(numbers.length - 1),
    !stopped && (numbers.length > MAX_LISTED ? t.firstAndLast(first, last) : t.list(numbers)),
  ];
  const notes = [note, !mayCancel && adminTakesBack].filter(Boolean);

  function sayYes(): void {
    if (stopped) onWhole(last);
    onAnswered();
  }

  return (
    <Notice
      tone={stopped || printerFault ? 'warn' : 'plain'}
      title={stopped ? t.stoppedAt(last) : t.printed(numbers.length)}
      text={lines.filter(Boolean).join('\n')}
    >
      <Stack gap="sm" grow>
        <Text bold>{stopped ? t.isWhole(last) : t.lookAtPaper}</Text>
        <Row wrap>
          <Button label={stopped ? t.whole : t.allCameOut} onPress={sayYes} />
          {mayCancel && (
            <Button label={stopped ? t.notWhole : t.someDidNot} onPress={() => setAsking(true)} />
          )}
        </Row>
        {notes.length > 0 && <Text size="caption">{notes.join('\n')}</Text>}
      </Stack>
      {asking && (
        <PutBackDialog batch={batch} onPutBack={onAnswered} onClose={() => setAsking(false)} />
      )}
    </Notice>
  );
}
