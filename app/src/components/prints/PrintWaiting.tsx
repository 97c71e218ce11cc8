import type { ReactNode } from 'react';
import { defineTexts, useTexts } from '../../i18n';
import { useAction } from '../../queries/action';
import { useBackend } from '../../queries/server-query';
import { useDevice } from '../../state';
import { Button, ErrorNotice, Stack } from '../../ui';

const texts = defineTexts({ en: { printAll: 'Print all' }, zh: { printAll: '全部列印' } });

/** Has no padding of its own. Load it on demand, since it is too large for the start. */
export function PrintWaiting({ of }: { of: 'invoices' | 'winners' }): ReactNode {
  const backend = useBackend();
  const device = useDevice();
  const job = useAction(async (_: void, key) => {
    const { id } = await backend.printBatch({ body: { of }, key });
    await device.print(await backend.getPrintBatchPdf({ id }));
  });
  return (
    <Stack gap="sm">
      <Button label={useTexts(texts).printAll} busy={job.busy} onPress={job.run} />
      <ErrorNotice error={job.error} />
    </Stack>
  );
}
