import type { Invoice } from '@einvoice/core/api/invoice';
import { isPrintForPrize } from '@einvoice/core/invoices/prints';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { PrintOutcome } from '../../components/prints/PrintOutcome';
import { printTexts } from '../../components/prints/texts';
import { useTexts } from '../../i18n';
import { useHealth, usePrinter } from '../../queries/health';
import { usePrints, type DeviceJob } from '../../queries/prints';
import { useDevice } from '../../state';
import { Button, ErrorNotice, Row, SwitchRow, useLayout } from '../../ui';
import type { ProofDocument } from './documents';
import { texts } from './texts';

interface ProofActionsProps {
  invoice: Invoice;
  document: ProofDocument;
}

export function ProofActions({ invoice, document }: ProofActionsProps): ReactNode {
  const t = useTexts(texts);
  const { printOn } = useTexts(printTexts);
  const { print, save, share } = useDevice();
  const prints = usePrints(invoice);
  const { run, busy, error } = prints.job;
  const [detail, setDetail] = useState(false);
  const chosenPrinter = usePrinter();
  // The server's printers take the roll only, and a detail only along with its proof.
  const printer = document === 'proof' ? chosenPrinter : null;
  // The detail always follows a business's proof, and one that is posted to a winner.
  const forPrize = isPrintForPrize(invoice, invoice.winner, useHealth().serverTime);
  const hasDetail = invoice.type === 'B2B' || (forPrize && invoice.winner?.postTo);
  const pdf = `${document}.pdf` as const;
  // The outcome must not push the buttons away, or a double tap would land on "Nothing came out".
  const atBottom = useLayout() === 'phone';
  // Under a detail slip, that would seem to be about the slip, and would free the proof's original.
  const outcome =
    document === 'detail' ? <ErrorNotice error={error} /> : <PrintOutcome prints={prints} />;

  const button = (label: string, job: DeviceJob): ReactNode => (
    <Button grow label={label} disabled={busy} onPress={() => run(job)} />
  );

  return (
    <>
      {atBottom && outcome}
      {printer !== null && !hasDetail && (
        <SwitchRow label={t.withDetail} value={detail} onChange={setDetail} />
      )}
      <Button
        kind="main"
        icon={Printer}
        label={printer ? printOn(printer) : t.print}
        busy={busy}
        onPress={() =>
          run(printer ? { request: { printer, detail } } : { file: pdf, deliver: print })
        }
      />
      <Row wrap>
        {button(t.savePdf, { file: pdf, deliver: save })}
        {document !== 'a4' && button(t.savePng, { file: `${document}.png`, deliver: save })}
        {share && button(t.share, { file: pdf, deliver: share })}
      </Row>
      {!atBottom && outcome}
    </>
  );
}
