import type { Import } from '@einvoice/core/api/import';
import type { ComponentProps, ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useCan, useToday } from '../../queries/health';
import { Card, FieldNote, Notice } from '../../ui';
import { Cautions } from './Cautions';
import { Confirm } from './Confirm';
import { Counts } from './Counts';
import { HowRead } from './HowRead';
import { Panes } from './Panes';
import { previewTexts } from './preview-texts';
import { SaveResult } from './SaveResult';

type PreviewProps = Pick<ComponentProps<typeof Panes>, 'list'> & { found: Import };

export function Preview({ found, list }: PreviewProps): ReactNode {
  const t = useTexts(previewTexts);
  const today = useToday();
  const canConfirm = useCan('cashier') && found.ready > 0;
  return (
    <Panes list={list} footer={canConfirm && <Confirm found={found} />}>
      <Card>
        <Counts found={found} total={t.total} />
        {found.ready > 0 ? (
          <FieldNote hint={t.notYet + t.dated(today)} />
        ) : (
          <Notice {...t.nothingReady} />
        )}
        <Cautions found={found} />
      </Card>
      {found.file && (
        <HowRead id={found.id} file={found.file}>
          <SaveResult kind="plain" found={found} label={t.download} />
        </HowRead>
      )}
    </Panes>
  );
}
