import type { Import } from '@einvoice/core/api/import';
import { useState, type ReactNode } from 'react';
import { ForSeller } from '../../components/sellers/ForSeller';
import { useTexts } from '../../i18n';
import { useToday } from '../../queries/health';
import { useConfirmImport } from '../../queries/imports';
import { Button, ConfirmDialog, formatMoney, formatNumber, Text } from '../../ui';
import { Cautions } from './Cautions';
import { previewTexts } from './preview-texts';

export function Confirm({ found }: { found: Import }): ReactNode {
  const t = useTexts(previewTexts);
  // The question keeps the figures that it opened with, so none changes under the user's finger.
  const [asked, setAsked] = useState<Import | null>(null);
  const label = t.issue(formatNumber(found.ready));
  return (
    <>
      <Button kind="main" label={label} onPress={() => setAsked(found)} />
      {asked && <Question found={asked} onClose={() => setAsked(null)} />}
    </>
  );
}

/** It goes with the preview, as soon as the server is known to be issuing. */
function Question({ found, onClose }: { found: Import; onClose: () => void }): ReactNode {
  const t = useTexts(previewTexts);
  const today = useToday();
  const confirm = useConfirmImport(found);
  return (
    <ConfirmDialog
      title={t.question(formatNumber(found.ready), formatMoney(found.totalAmount))}
      confirmLabel={t.confirm}
      busy={confirm.busy}
      error={confirm.error}
      onConfirm={confirm.run}
      onClose={onClose}
    >
      <ForSeller />
      <Text>{t.dated(today) + t.final}</Text>
      <Cautions brief found={found} />
    </ConfirmDialog>
  );
}
