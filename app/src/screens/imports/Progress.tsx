import type { Import } from '@einvoice/core/api/import';
import type { Setback } from '@einvoice/core/api/problem';
import { fromSetback } from '@einvoice/core/refusal';
import Printer from 'lucide-react-native/icons/printer';
import type { ComponentProps, ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { useErrorText, useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useCan } from '../../queries/health';
import { useEndImport } from '../../queries/imports';
import { Button, Card, FieldNote, formatNumber, LevelBar, ListRow, Notice } from '../../ui';
import { Counts } from './Counts';
import { Panes } from './Panes';
import type { Preview } from './Preview';
import { previewTexts } from './preview-texts';
import { progressTexts } from './progress-texts';
import { SaveResult } from './SaveResult';

/** A confirmed import, while it is issued and afterwards. */
export function Progress({ found, list }: ComponentProps<typeof Preview>): ReactNode {
  const t = useTexts(progressTexts);
  const { stop } = useEndImport(found.id);
  const canStop = useCan('cashier') && !found.stopped;
  const done = found.state === 'done';
  const footer = done ? (
    <SaveResult kind="main" found={found} label={t.download} />
  ) : (
    canStop && (
      <ConfirmButton
        destructive
        label={t.stop}
        question={{ ...t.stopping, destructive: true }}
        onConfirm={stop}
      />
    )
  );
  return (
    <Panes list={list} footer={footer}>
      {done ? <Done found={found} /> : <Issuing found={found} />}
    </Panes>
  );
}

function Issuing({ found }: { found: Import }): ReactNode {
  const t = useTexts(progressTexts);
  const { issued, ready, failure, stopped } = found;
  const soFar = t.soFar(formatNumber(issued), formatNumber(issued + ready));
  return (
    <Card title={soFar}>
      <LevelBar label={soFar} value={issued} max={issued + ready} />
      {failure && !stopped ? <HeldUp failure={failure} /> : <FieldNote hint={t.goesOn} />}
      <Counts found={found} total={t.total} />
    </Card>
  );
}

function HeldUp({ failure }: { failure: Setback }): ReactNode {
  const t = useTexts(progressTexts);
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const cure = failure.code === 'no_numbers_available' ? 'Tracks' : 'Alerts';
  return (
    <Notice tone="bad" title={errorText(fromSetback(failure))} text={t.resumes}>
      <Button label={t.open[cure]} onPress={() => navigation.navigate(cure)} />
    </Notice>
  );
}

function Done({ found }: { found: Import }): ReactNode {
  const t = useTexts(progressTexts);
  const navigation = useAppNavigation();
  const errorText = useErrorText();
  const cautions = useTexts(previewTexts);
  const { issued, faulty, differing, stopped, failure } = found;
  return (
    <>
      <Card>
        {issued > 0 && <Notice tone="good" title={t.issued(formatNumber(issued))} />}
        <Counts found={found} total={t.total} />
        {failure && (
          <Notice tone="bad" title={t.stopped.title} text={errorText(fromSetback(failure))} />
        )}
        {stopped && !failure && <Notice tone="warn" {...t.stopped} />}
        {faulty > 0 && <Notice tone="bad" {...t.faulty(formatNumber(faulty))} />}
        {differing > 0 && <Notice tone="bad" {...cautions.differing(formatNumber(differing))} />}
      </Card>
      {found.awaitsPrint && (
        <Card rows>
          <ListRow
            chevron
            icon={Printer}
            {...t.print}
            onPress={() => navigation.navigate('Invoices', { awaitingPrint: true }, { pop: true })}
          />
        </Card>
      )}
    </>
  );
}
