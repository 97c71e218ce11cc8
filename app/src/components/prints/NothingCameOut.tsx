import type { Print } from '@einvoice/core/api/print';
import { isOwnPrint } from '@einvoice/core/invoices/prints';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAction, useBackend, useCan, useHealth } from '../../state';
import { Button, Dialog, ErrorNotice, formatDateTime, Notice, Stack, Text } from '../../ui';
import { printTexts } from './texts';
import { dropUndelivered } from './undelivered';

interface NothingCameOutProps {
  invoiceId: string;
  printId: string;
  onCancelled: (print: Print) => void;
}

export function useMayCancel(): (print: Print) => boolean {
  const { keyName, serverTime } = useHealth();
  const isAdmin = useCan('admin');
  return (print) => isAdmin || isOwnPrint(print, keyName, serverTime);
}

/**
 * Cancels a print. The original is freed at once only if it is this print and this key's own.
 * Otherwise it is asked about: it may have failed too, or be in a buyer's hands.
 */
export function NothingCameOut({
  invoiceId,
  printId,
  onCancelled,
}: NothingCameOutProps): ReactNode {
  const t = useTexts(printTexts);
  const backend = useBackend();
  const { keyName, serverTime } = useHealth();
  const mayCancel = useMayCancel();
  const [inDoubt, setInDoubt] = useState<Print[]>([]);
  const original = inDoubt.find(({ copy }) => copy === 'original');

  const start = useAction(async () => {
    // Its file may still be on its way, and must not be handed over once the original is free.
    await dropUndelivered(backend, invoiceId);
    const { items } = await backend.prints(invoiceId);
    const open = items.filter((print) => print.state !== 'cancelled' && mayCancel(print));
    const first = open.find(({ copy }) => copy === 'original');
    if (first && !(first.id === printId && isOwnPrint(first, keyName, serverTime)))
      setInDoubt(open);
    // With no original at stake, an administrator's tap is confirmation enough.
    else onCancelled(await backend.cancelPrint(invoiceId, printId, !first));
  });

  const answer = useAction(async (originalCameOut: boolean) => {
    const failed = inDoubt.filter(
      ({ id, copy }) => !originalCameOut || (id === printId && copy === 'reprint'),
    );
    const [cancelled] = await Promise.all(
      failed.map(({ id }) => backend.cancelPrint(invoiceId, id, true)),
    );
    setInDoubt([]);
    if (cancelled) onCancelled(cancelled);
  });

  const actions = (
    <>
      <Button
        grow
        label={t.originalCameOut}
        disabled={answer.busy}
        onPress={() => answer.run(true)}
      />
      <Button
        grow
        destructive
        label={t.noneCameOut}
        disabled={answer.busy}
        onPress={() => answer.run(false)}
      />
    </>
  );
  return (
    <Stack gap="sm" style={{ flexShrink: 1 }}>
      <Button label={t.nothingCameOut} busy={start.busy} onPress={start.run} />
      <ErrorNotice error={start.error} />
      {original && (
        <Dialog title={t.askOriginal} onClose={() => setInDoubt([])} actions={actions}>
          <Text>{t.originalWas(formatDateTime(original.createdAt), original.printedBy)}</Text>
          <Notice tone="warn" text={t.twoOriginals} />
          <ErrorNotice error={answer.error} />
        </Dialog>
      )}
    </Stack>
  );
}
